import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { Circle, Ellipse, G, Path } from "react-native-svg";
import { paint } from "@/constants/colors";
import { Drawing } from "./Drawing";
import { squareAround } from "./geometry";
import { loop, sway } from "./loops";
import type { Eyes, Mouth, Pose } from "./moods";

export const FACE = squareAround(29);

const both = (shape: ReactNode) => (
  <>
    <G transform="translate(-7.5 -9)">{shape}</G>
    <G transform="translate(7.5 -9)">{shape}</G>
  </>
);

const EYEBALL = <Ellipse rx={6.8} ry={10} fill={paint.white} />;

const PIE_CUT_PUPILS = both(
  <G stroke="none">
    <Ellipse cy={2} rx={3.7} ry={6.2} fill={paint.ink} />
    <Path d="M0 1.5L4.4-2.6V1.4Z" fill={paint.white} />
  </G>,
);

const EYES: Record<Eyes, ReactNode> = {
  open: both(EYEBALL),
  squeezed: <Path d="M-14-14L-4-8L-14-3M14-14L4-8L14-3" strokeWidth={2.6} />,
  spiral: both(
    <>
      {EYEBALL}
      <Path
        d="M0 0a1.2 1.6 0 0 1 2 1a2.4 3 0 0 1-5 0a3.6 5 0 0 1 7.2-2a4.5 6.5 0 0 1-4 7.5"
        strokeWidth={1.3}
      />
    </>,
  ),
  happy: both(<Path d="M-5 3Q0-9 5 3" strokeWidth={2.6} />),
  shut: both(<Path d="M-5 1Q0 7 5 1" strokeWidth={2.2} />),
};

const MOUTHS: Record<Mouth, ReactNode> = {
  grin: (
    <>
      <Path d="M-15 7Q0 13 15 7Q12 22 0 22T-15 7Z" fill={paint.ink} />
      <Path d="M-7 19Q0 12.5 7 19Q0 23-7 19Z" fill={paint.red} stroke="none" />
      <Path d="M-17.5 8.5Q-16.5 6-13.5 5.5M17.5 8.5Q16.5 6 13.5 5.5" />
    </>
  ),
  gritted: (
    <>
      <Path d="M-9 10H9a4 4 0 0 1 0 9H-9a4 4 0 0 1 0-9Z" fill={paint.white} />
      <Path d="M-6 10v9M0 10v9M6 10v9" strokeWidth={1.2} />
    </>
  ),
  wobbly: <Path d="M-12 14q3-5 6 0t6 0t6 0t6 0" strokeWidth={2.4} />,
  small: <Ellipse cy={15} rx={3.5} ry={4.2} fill={paint.ink} />,
  smile: <Path d="M-12 10Q0 22 12 10M-14.5 11Q-13 8.5-10 8.5M14.5 11Q13 8.5 10 8.5" strokeWidth={2.2} />,
  whistling: (
    <>
      <Ellipse cx={5} cy={15} rx={3} ry={3.6} fill={paint.ink} />
      <Path d="M-5 11Q-1 15-5 19" />
    </>
  ),
  shouting: (
    <>
      <Ellipse cy={16} rx={8} ry={6.5} fill={paint.ink} />
      <Path d="M-5 20Q0 14.5 5 20Q0 23.5-5 20Z" fill={paint.red} stroke="none" />
    </>
  ),
  slanted: <Path d="M-8 16Q0 11 9 13" strokeWidth={2.4} />,
};

const lids = (scaleY: number) => ({ transform: [{ scaleY }] });
const gaze = (translateX: `${number}%`) => ({ transform: [{ translateX }] });
const BLINK = loop({ "0%": lids(1), "93%": lids(1), "96%": lids(0.1), "100%": lids(1) }, 3700);
const GLANCE_AT_LEVER = loop(
  { "0%": gaze("0%"), "55%": gaze("0%"), "60%": gaze("4.5%"), "85%": gaze("4.5%"), "90%": gaze("0%") },
  5300,
);

const REEL = sway({ ms: 420, dip: 0, swing: 22 }, 0.25);

/** The hub. It fills its parent. */
export function Face({ pose, animated }: { pose: Pose; animated: boolean }) {
  const looksAround = animated && pose.eyes === "open";
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animated && pose.eyes === "spiral" && REEL]}>
      <Drawing box={FACE} line={1.7}>
        <Circle r={27} fill={paint.cream} strokeWidth={2.6} />
        <Circle cx={-18} cy={3} r={4.5} fill={paint.pink} stroke="none" />
        <Circle cx={18} cy={3} r={4.5} fill={paint.pink} stroke="none" />
        {MOUTHS[pose.mouth]}
        <Ellipse cy={4} rx={4} ry={3} fill={paint.red} />
      </Drawing>
      <Animated.View style={[styles.eyes, looksAround && BLINK]}>
        <Drawing box={FACE} line={1.7}>
          {EYES[pose.eyes]}
        </Drawing>
        {pose.eyes === "open" && (
          <Animated.View style={[StyleSheet.absoluteFill, looksAround && GLANCE_AT_LEVER]}>
            <Drawing box={FACE}>{PIE_CUT_PUPILS}</Drawing>
          </Animated.View>
        )}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ eyes: { position: "absolute", inset: 0, transformOrigin: "50% 38%" } });
