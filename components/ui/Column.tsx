import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN } from "@/constants/layout";

/** Enough for the largest tablet. */
const WIDE = 1400;

/** Centres a view at a readable width, or a tablet's if `wide`, clear of the side insets. */
export function useColumnStyle(wide?: boolean) {
  const { left, right } = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - 2 * Math.max(left, right);
  return { width: "100%", maxWidth: Math.min(wide ? WIDE : COLUMN, safeWidth), alignSelf: "center" } as const;
}

export function Column({ wide, style, ...rest }: ViewProps & { wide?: boolean }) {
  return <View style={[useColumnStyle(wide), styles.tapThrough, style]} {...rest} />;
}

const styles = StyleSheet.create({ tapThrough: { pointerEvents: "box-none" } });
