import type { ReactNode } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { Ellipse, G, Path } from "react-native-svg";
import { paint } from "@/constants/colors";
import { Drawing } from "./Drawing";
import { type Box, place, WHEEL } from "./geometry";
import { loop } from "./loops";
import type { Pose } from "./moods";

const HIP = 80;
const ANKLE = 20;

/** Its origin is on the sole, below the ankle. */
const shoe = (transform: string) => (
  <G transform={transform}>
    <Path d="M-8-18H6Q18-24 29-18Q39-12 37-4Q36 0 31 0H-6Q-11 0-11-6Z" fill={paint.leather} />
    <Path d="M19-16Q25-17 29-13" stroke={paint.cream} />
    <Path d="M-7-23H7a3 3 0 0 1 0 7H-7a3 3 0 0 1 0-7Z" fill={paint.white} />
  </G>
);

const leg = (hose: string, foot: string) => (
  <>
    <Path d={hose} strokeWidth={8} />
    {shoe(foot)}
  </>
);

const pair = (one: ReactNode) => (
  <>
    {one}
    <G transform="scale(-1 1)">{one}</G>
  </>
);

const standing = (floor: number, bow: number) =>
  leg(
    `M22 ${HIP}Q${14 + bow * 3} ${(HIP + floor - ANKLE) / 2 + 8} 24 ${floor - ANKLE}`,
    `translate(24 ${floor})`,
  );

const sitting = (floor: number) =>
  leg(`M24 ${floor - 14}Q70 ${floor - 2} 115 ${floor - 13}`, `translate(135 ${floor - 10}) rotate(-80)`);

/** Two legs seen from the side, half a stride apart. Each is centred on its hip, so turning the view swings it. */
function Walking({ floor, pose, unit, animated }: Props) {
  const length = floor - HIP;
  const box: Box = [-42, HIP - length - 4, 84, 2 * length + 8];
  const at = (x: number, y: number, degrees: number) => ({
    transform: [{ translateX: x * unit }, { translateY: y * unit }, { rotate: `${degrees}deg` }],
  });
  const [ahead, behind] = [at(12, 2, -24), at(-12, -5, 32)];
  // Like a pendulum, a leg lingers at each end and is fastest in between.
  const stride = {
    "0%": { ...ahead, animationTimingFunction: "ease-in" },
    "25%": { ...at(0, 0, 0), animationTimingFunction: "ease-out" },
    "50%": { ...behind, animationTimingFunction: "ease-in" },
    "75%": { ...at(2, -17, 10), animationTimingFunction: "ease-out" },
    "100%": ahead,
  } as const;
  const { ms } = pose.beat;
  return [behind, ahead].map((still, index) => (
    <Animated.View
      key={index}
      style={[
        place(box, WHEEL, unit),
        { marginLeft: (index ? 9 : -9) * unit },
        still,
        // A heel lands as the body dips, in the middle of each beat.
        animated && loop(stride, 2 * ms, -(index + 0.5) * ms),
      ]}
    >
      <Drawing box={box}>
        {leg(`M0 ${HIP}Q12 ${HIP + length / 2} 0 ${floor - ANKLE}`, `translate(0 ${floor})`)}
      </Drawing>
    </Animated.View>
  ));
}

/** Hose legs and big shoes on `floor`, with their shadow. */
export function Legs(props: Props) {
  const { floor, pose, unit } = props;
  const reach = pose.legs === "sitting" ? 150 : 90;
  const box: Box = [-reach, HIP - 10, 2 * reach, floor - HIP + 20];
  return (
    <>
      <View style={place(box, WHEEL, unit)}>
        <Drawing box={box}>
          <Ellipse cy={floor} rx={reach - 6} ry={8} fill={paint.leather} fillOpacity={0.25} stroke="none" />
          {!pose.legs && pair(standing(floor, pose.crouch))}
          {pose.legs === "sitting" && pair(sitting(floor))}
        </Drawing>
      </View>
      {pose.legs === "walking" && <Walking {...props} />}
    </>
  );
}

interface Props {
  floor: number;
  pose: Pose;
  unit: number;
  animated: boolean;
}
