import { type RefObject, useLayoutEffect, useRef } from "react";
import { View, type ViewInstance, type ViewProps } from "react-native";
import { putInOrder } from "./rowOrder";

/** What FlashList hands to a cell. */
export interface CellProps extends ViewProps {
  index: number;
  ref: RefObject<ViewInstance | null>;
}

export function ListCell({ ref, onLayout, ...rest }: CellProps) {
  useLayoutEffect(() => putInOrder(ref.current, rest.index), [ref, rest.index]);

  // A size is reported a moment after layout, when the row may have moved up or gone. FlashList throws on the old
  // index (Shopify/flash-list#2291), so the report goes to the row's present handler.
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
    return () => void (present.current = undefined);
  }, [onLayout]);
  return <View {...rest} ref={ref} onLayout={(event) => present.current?.(event)} />;
}
