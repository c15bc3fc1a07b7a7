import { View } from "react-native";
import { Circle } from "react-native-svg";
import { paint } from "@/constants/colors";
import { slicesOf } from "@/services/wheel/slices";
import { Drawing } from "./Drawing";
import { WHEEL } from "./geometry";
import { DISC_RADIUS, Rim } from "./Rim";
import { Wedges } from "./Wedges";

// More slices than this cannot be told apart at a tile's size.
const MOST_SLICES = 24;

/** A pool at a glance. */
export function MiniWheel({ colors, size }: { colors: readonly string[]; size: number }) {
  const slices = slicesOf(colors.slice(0, MOST_SLICES).map((color) => ({ color, share: 1 })));
  return (
    <View style={{ width: size, height: size }}>
      <Drawing box={WHEEL} line={5}>
        <Circle r={DISC_RADIUS} fill={paint.sand} />
        <Wedges slices={slices} radius={DISC_RADIUS} line={4.5} />
        <Rim bulbs={false} line={5.5} />
        <Circle r={16} fill={paint.cream} />
      </Drawing>
    </View>
  );
}
