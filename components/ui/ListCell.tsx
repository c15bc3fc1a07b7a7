import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * A size is reported a moment after layout, when the row may have moved up or gone. FlashList throws on the old
 * index (Shopify/flash-list#2291), so the report goes to the row's present handler.
 */
export function ListCell({ onLayout, ...rest }: ViewProps) {
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
    return () => void (present.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => present.current?.(event)} />;
}
