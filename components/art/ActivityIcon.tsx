import { StyleSheet, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { paint } from "@/constants/colors";
import { radius } from "@/constants/layout";
import { charactersOf } from "@/services/text/characters";
import { legibleOn } from "@/services/utils/color";
import iconPaths from "./iconPaths.json";

// Keyboards differ on whether an emoji carries its variation selector.
const bare = (icon: string) => icon.replaceAll("\uFE0F", "");

const DRAWINGS = new Map<string, { d: string; evenOdd?: boolean }[]>(
  Object.entries(iconPaths).map(([icon, paths]) => [bare(icon), paths]),
);

/** An activity's emoji, drawn in one colour. One outside the set is shown as text. */
export function ActivityIcon({ icon, size, color }: { icon: string; size: number; color: string }) {
  const paths = DRAWINGS.get(bare(icon));
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      {paths ? (
        <Svg width={size} height={size} viewBox="0 0 32 32">
          {paths.map(({ d, evenOdd }, index) => (
            <Path key={index} d={d} fill={color} fillRule={evenOdd ? "evenodd" : "nonzero"} />
          ))}
        </Svg>
      ) : (
        <Text allowFontScaling={false} style={{ color, fontSize: size * 0.75 }}>
          {charactersOf(icon)[0]}
        </Text>
      )}
    </View>
  );
}

/** The icon on a disc of the activity's colour. */
export function ActivityBadge({ of, size = 40 }: { of: { icon: string; color: string }; size?: number }) {
  return (
    <View style={[styles.centered, styles.badge, { width: size, height: size, backgroundColor: of.color }]}>
      <ActivityIcon icon={of.icon} size={size * 0.62} color={legibleOn(of.color)} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  badge: { borderRadius: radius.pill, borderWidth: 2, borderColor: paint.ink },
});
