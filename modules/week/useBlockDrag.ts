import { useState } from "react";
import { type PanGestureConfig, usePanGesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { withVerticalScroll } from "@/components/ui/verticalScroll";
import { useDragGuard } from "@/hooks/useDragGuard";
import { useFeedback } from "@/hooks/useFeedback";
import type { Step } from "@/services/planner/dayLayout";

/** A finger that moves sooner is scrolling. */
const HOLD_MS = 300;

type Landing = Pick<Step, "instant" | "top">;

interface Options {
  testID: string;
  enabled: boolean;
  /** Where the block is, which need not be on a step. */
  home: Landing;
  steps: readonly Landing[];
  onHold: (held: boolean) => void;
  /** Returns whether the block has moved. */
  onDrop: (instant: number) => boolean;
}

/** Hold, then drag. The block follows on the UI thread, and React hears only of each new `landing`. */
export function useBlockDrag({ testID, enabled, home, steps, onHold, onDrop }: Options) {
  const cue = useFeedback();
  const { setDragging, unlessDragged } = useDragGuard();
  const [landing, setLanding] = useState<Landing>();
  const offset = useSharedValue(0);
  const nearest = useSharedValue(0);
  const landings = [home, ...steps];
  const offsets = landings.map(({ top }) => top - home.top);
  const [highest, lowest] = [Math.min(...offsets), Math.max(...offsets)];

  function aim(index: number) {
    cue("detent");
    onHold(true);
    setDragging(true);
    setLanding(landings[index]);
  }

  function release(index: number) {
    const { instant } = landings[index] ?? home;
    onHold(false);
    setDragging(false);
    setLanding(undefined);
    if (instant === home.instant || !onDrop(instant)) offset.set(withSpring(0));
  }

  const config: PanGestureConfig = {
    testID,
    enabled,
    activateAfterLongPress: HOLD_MS,
    onActivate: () => {
      "worklet";
      nearest.set(0);
      scheduleOnRN(aim, 0);
    },
    onUpdate: ({ translationY }) => {
      "worklet";
      offset.set(Math.min(lowest, Math.max(highest, translationY)));
      let best = 0;
      for (let at = 1; at < offsets.length; at++) {
        if (Math.abs(offsets[at]! - translationY) < Math.abs(offsets[best]! - translationY)) best = at;
      }
      if (best !== nearest.get()) scheduleOnRN(aim, best);
      nearest.set(best);
    },
    onDeactivate: ({ canceled }) => {
      "worklet";
      scheduleOnRN(release, canceled ? 0 : nearest.get());
    },
  };
  const pan = usePanGesture(withVerticalScroll(config));

  const following = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { pan, following, landing, unlessDragged };
}
