import { useState } from "react";
import type { Mood } from "@/components/art/moods";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useData, useSelected, useVisible } from "@/hooks/useData";
import { useOddsByPool } from "@/hooks/useOddsByPool";
import { usePerform } from "@/hooks/usePerform";
import { useStartAndFinish } from "@/hooks/useStartAndFinish";
import { useTimedFlag } from "@/hooks/useTimedFlag";
import { chosenPool } from "@/services/pools/order";
import type { Activity } from "@/services/records/activity";
import { changeDevice } from "@/services/records/data";
import { clearFilter, filterInPool, filterOn } from "@/services/wheel/filter";
import { activitiesOf, type ActivityOdds, makesAWheel, onWheel } from "@/services/wheel/odds";
import { isAllDone } from "@/services/wheel/reasons";
import { segmentsOf } from "@/services/wheel/spin";
import { type ActiveSpin, useActiveSpin } from "./useActiveSpin";

const PHASE_MOODS: Record<ActiveSpin["phase"], Mood> = {
  windUp: "bracing",
  spinning: "dizzy",
  result: "tada",
};
const NO_ODDS: ActivityOdds[] = [];
const CELEBRATION_MS = 1400;
const DOUBLE_TAP_MS = 600;
const SWAP_MS = 480;

function restingMood(odds: readonly ActivityOdds[], eligibleCount: number): Mood {
  if (makesAWheel(eligibleCount)) return "idle";
  if (odds.length === 0) return "waving";
  return isAllDone(odds) ? "content" : "shrugging";
}

export function useSpinState() {
  const data = useData("pools", "device");
  const byPool = useOddsByPool();
  const today = useCountingDay();
  const perform = usePerform();
  const actions = useStartAndFinish();
  const [celebrating, celebrate] = useTimedFlag(CELEBRATION_MS);
  const [swapping, startSwap] = useTimedFlag(SWAP_MS);
  const [jammed, jam] = useTimedFlag(SWAP_MS);
  const [bracing, setBracing] = useState(false);
  const [justTapped, noteTap] = useTimedFlag(DOUBLE_TAP_MS);
  const lastDoneId = useSelected(({ completions }) => completions.at(-1)?.activityId);

  // Whatever was just done is celebrated here, also when it was finished on the timer or another tab.
  const doneCount = useSelected(({ completions }) => completions.length);
  const [seenCount, setSeenCount] = useState(doneCount);
  if (useVisible() && doneCount !== seenCount) {
    setSeenCount(doneCount);
    if (doneCount === seenCount + 1) celebrate();
  }

  const pool = chosenPool(data);
  const odds = (pool && byPool.get(pool.id)) ?? NO_ODDS;
  const activities = activitiesOf(odds);
  const eligible = onWheel(odds);
  const liveSegments = segmentsOf(eligible);
  const { activeSpin, rotation, spin, sitOutWinner, close } = useActiveSpin({
    poolId: pool?.id,
    eligible,
    skipDeclined: !!data.device.respinSkipsDeclined,
    restingRotation: -(liveSegments[0]?.to ?? 0) / 2,
  });
  const isBlocked = !activeSpin && !makesAWheel(eligible.length);

  const originOf = ({ id }: Activity) => ({ activityId: id, spinId: activeSpin?.id });

  function finish(activity: Activity) {
    // The last one left stays on screen after Done, so a double tap would count it twice.
    if (!activeSpin && justTapped && activity.id === lastDoneId) return;
    noteTap();
    actions.finish(originOf(activity), close);
  }

  const activeMood = activeSpin ? PHASE_MOODS[activeSpin.phase] : celebrating ? "cheering" : undefined;
  const isTurning = !!activeSpin && activeSpin.phase !== "result";
  return {
    pool,
    byPool,
    odds,
    activities,
    filter: filterInPool(filterOn(data.device, today), activities),
    eligible,
    activeSpin,
    rotation,
    segments: activeSpin?.segments ?? liveSegments,
    mood: bracing && !isTurning ? "bracing" : (activeMood ?? restingMood(odds, eligible.length)),
    isBlocked,
    isTurning,
    celebrating,
    swapping,
    jammed,
    setBracing,
    pull: (force: number) => (isBlocked ? jam() : spin(force)),
    sitOutWinner,
    clearFilter: () => void perform(clearFilter, undefined),
    dismiss: () => void close(),
    finish,
    start: (activity: Activity) => actions.start(originOf(activity), close),
    choosePool(poolId: string) {
      if (poolId === pool?.id || isTurning) return;
      perform(changeDevice, { poolId });
      startSwap();
    },
  };
}

export type SpinState = ReturnType<typeof useSpinState>;
