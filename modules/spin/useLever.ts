import { usePanGesture } from "react-native-gesture-handler";
import { Easing, useSharedValue, withSequence, withSpring, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useDragGuard } from "@/hooks/useDragGuard";
import { useFeedback } from "@/hooks/useFeedback";
import { DETENT, forceOf, notchAt, pullOf } from "@/services/wheel/lever";

export interface LeverEvents {
  /** While the wheel turns, the lever is not listened to. */
  busy: boolean;
  onHold: (held: boolean) => void;
  onPull: (force: number) => void;
}

export const TAP_FORCE = 0.4;
const SPRING_BACK = { damping: 17, stiffness: 380, mass: 0.8, energyThreshold: 1e-4 };
const PULL_DOWN = { duration: 170, easing: Easing.in(Easing.quad) };

/** The lever's position, from 0 to 1, and the drag and the tap that move it. `travel` is a full drag in points. */
export function useLever(travel: number, { busy, onHold, onPull }: LeverEvents) {
  const cue = useFeedback();
  const pull = useSharedValue(0);
  const { setDragging, unlessDragged } = useDragGuard();

  const click = (atDetent: boolean) => cue(atDetent ? "detent" : "tick", "ratchet");
  function hold(held: boolean) {
    setDragging(held);
    onHold(held);
  }

  const drag = usePanGesture({
    testID: "lever",
    minDistance: 6,
    enabled: !busy,
    onActivate: () => {
      "worklet";
      scheduleOnRN(hold, true);
    },
    onUpdate: ({ translationY }) => {
      "worklet";
      const [was, now] = [pull.get(), pullOf(translationY, travel)];
      const atDetent = was < DETENT && now >= DETENT;
      if (atDetent || notchAt(now) > notchAt(was)) scheduleOnRN(click, atDetent);
      pull.set(now);
    },
    onDeactivate: ({ translationY, canceled }) => {
      "worklet";
      const released = pullOf(translationY, travel);
      if (!canceled && released >= DETENT) scheduleOnRN(onPull, forceOf(released));
      scheduleOnRN(hold, false);
      pull.set(withSpring(0, SPRING_BACK));
    },
  });

  const tap = unlessDragged(() => {
    if (busy) return;
    click(true);
    pull.set(withSequence(withTiming(1, PULL_DOWN), withSpring(0, SPRING_BACK)));
    onPull(TAP_FORCE);
  });

  return { pull, drag, tap };
}
