import { useWindowDimensions, View } from "react-native";
import { swatches } from "@/constants/colors";
import { slicesOf } from "@/services/wheel/slices";
import { Character } from "./Character";
import { Drawing } from "./Drawing";
import { type Box, WHEEL } from "./geometry";
import type { Mood } from "./moods";
import { DISC_RADIUS, Rim } from "./Rim";
import { Spotlight } from "./Spotlight";
import { Wedges } from "./Wedges";

const STAGE: Box = [-170, -135, 340, 305];
const SLICES = slicesOf(swatches.slice(0, 8).map(({ color }) => ({ color, share: 1 })));
const SHORT_WINDOW = 700;

/** A small pose of the character, still unless `animated`. */
export function Mascot({
  mood,
  height,
  animated = false,
}: {
  mood: Mood;
  height?: number;
  animated?: boolean;
}) {
  const fitting = useWindowDimensions().height < SHORT_WINDOW ? 120 : 190;
  const unit = (height ?? fitting) / STAGE[3];
  return (
    <View
      aria-hidden
      testID="mascot"
      style={{ width: STAGE[2] * unit, height: STAGE[3] * unit, pointerEvents: "none" }}
    >
      <Spotlight box={[-175, -142, 350, 324]} stage={STAGE} unit={unit} />
      <Character mood={mood} stage={STAGE} unit={unit} floor={158} faceRadius={54} animated={animated}>
        <Drawing box={WHEEL}>
          <Wedges slices={SLICES} radius={DISC_RADIUS} line={2.4} />
          <Rim line={3} />
        </Drawing>
      </Character>
    </View>
  );
}
