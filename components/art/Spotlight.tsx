import { View } from "react-native";
import { Ellipse } from "react-native-svg";
import { paint } from "@/constants/colors";
import { useTheme } from "@/hooks/useTheme";
import { Drawing } from "./Drawing";
import { type Box, place } from "./geometry";

/** In the dark, a pool of light behind the character, so that its black limbs read. */
export function Spotlight({ box, stage, unit }: { box: Box; stage: Box; unit: number }) {
  const [x, y, width, height] = box;
  const [rx, ry] = [width / 2, height / 2];
  if (!useTheme().isDark) return null;
  return (
    <View style={[place(box, stage, unit), { pointerEvents: "none" }]}>
      <Drawing box={box} line={0}>
        <Ellipse cx={x + rx} cy={y + ry} rx={rx} ry={ry} fill={paint.limelight} fillOpacity={0.3} />
        <Ellipse cx={x + rx} cy={y + ry} rx={rx - 9} ry={ry - 9} fill={paint.limelight} />
      </Drawing>
    </View>
  );
}
