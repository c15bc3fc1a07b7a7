import { StyleSheet, View, type ViewProps } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { radius, stroke } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const TILE = 12;

function Tiled({ id, path, color, width }: { id: string; path: string; color: string; width: number }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
            <Path d={path} fill="none" stroke={color} strokeWidth={width} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** A box of time that is taken. */
export function Hatched({ style, children, ...view }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.hatched, { backgroundColor: colors.ray }, style]} {...view}>
      <Tiled id="hatch" path="M-3 3l6-6M-3 15L15-3M9 15l6-6" color={colors.hairline} width={stroke.regular} />
      {children}
    </View>
  );
}

/** The torn edge of folded hours. */
export function Zigzag() {
  const { colors } = useTheme();
  return (
    <View style={styles.zigzag}>
      <Tiled id="zigzag" path="M0 8.5l6-5 6 5" color={colors.muted} width={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  hatched: { overflow: "hidden", borderRadius: radius.sm },
  zigzag: { flex: 1, height: TILE },
});
