import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { paint } from "@/constants/colors";
import { useTheme } from "@/hooks/useTheme";
import { Drawing } from "./Drawing";
import { type Box, pathPoint, place, squareAround, wedgePath, WHEEL } from "./geometry";
import { loop } from "./loops";

const STAR = `M${Array.from({ length: 10 }, (_, point) => pathPoint(point * 36, point % 2 ? 4.6 : 10)).join("L")}Z`;
const STAR_BOX = squareAround(12);

export function Star({ size, color, outlined }: { size: number; color: string; outlined?: boolean }) {
  return (
    <View style={{ width: size, height: size }}>
      <Drawing box={STAR_BOX} line={outlined ? 2.4 : 0}>
        <Path d={STAR} fill={color} />
      </Drawing>
    </View>
  );
}

const FLAME = "M1-11C2-5 9-3 9 3a9 8 0 0 1-18 0C-9 0-7-3-5-5Q-4-2-2-2C-3-6-1-9 1-11Z";

/** Unlit, it is an outline alone. */
export function Flame({ size, lit }: { size: number; lit: boolean }) {
  const { colors } = useTheme();
  return (
    <View testID={lit ? "flame-lit" : "flame-unlit"} style={{ width: size, height: size }}>
      <Drawing box={STAR_BOX}>
        {lit ? (
          <>
            <Path d={FLAME} fill={paint.red} />
            <Path d="M0 1Q4 4 3.5 7a3.5 3 0 0 1-7 0Q-3 4 0 1Z" fill={paint.gold} stroke="none" />
          </>
        ) : (
          <Path d={FLAME} stroke={colors.muted} />
        )}
      </Drawing>
    </View>
  );
}

const sized = (scale: number, degrees: number) => ({ transform: [{ scale }, { rotate: `${degrees}deg` }] });
const TWINKLE = { "0%": sized(0.7, -12), "50%": sized(1.1, 14), "100%": sized(0.7, -12) };
const STARS: { box: Box; color: string }[] = [
  { box: [-66, -120, 18, 18], color: paint.gold },
  { box: [46, -122, 20, 20], color: paint.mint },
  { box: [-110, -66, 13, 13], color: paint.pink },
  { box: [24, -116, 12, 12], color: paint.pink },
];

/** Stars around the wheel, placed in its square. */
export function Stars({ unit, animated }: { unit: number; animated: boolean }) {
  return STARS.map(({ box, color }, index) => (
    <Animated.View
      key={index}
      style={[place(box, WHEEL, unit), animated && loop(TWINKLE, 900, index * -230)]}
    >
      <Star size={box[2] * unit} color={color} outlined />
    </Animated.View>
  ));
}

const SNORE: Box = [62, -122, 52, 50];

export function Snore({ unit }: { unit: number }) {
  return (
    <View style={place(SNORE, WHEEL, unit)}>
      <Drawing box={SNORE} line={3.5}>
        <Path d="M72-92h11l-11 12h11M90-116h17l-17 18h17" />
      </Drawing>
    </View>
  );
}

const RAYS = Array.from({ length: 12 }, (_, ray) => wedgePath(ray * 30, ray * 30 + 15, 100)).join("");

/** Faint rays that fill the parent. */
export function Sunburst() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="-60 -60 120 120" preserveAspectRatio="xMidYMid slice">
        <Path d={RAYS} fill={colors.ray} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { position: "absolute", inset: 0, pointerEvents: "none" } });
