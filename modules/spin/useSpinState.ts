import { useState } from "react";
import type { Mood } from "@/components/art/moods";
import { useApp } from "@/hooks/useApp";
import { useData, useSelected, useVisible } from "@/hooks/useData";
import { useDoneFeedback } from "@/hooks/useDoneFeedback";
import { useGo } from "@/hooks/useGo";
import { useOddsByPool } from "@/hooks/useOddsByPool";
import { usePerform } from "@/hooks/usePerform";
import { useTimedFlag } from "@/hooks/useTimedFlag";
import { chosenPool } from "@/services/pools/order";
import type { Activity } from "@/services/records/activity";
import { changeDevice } from "@/services/records/data";
import { type ActivityOdds, makesAWheel, onWheel } from "@/services/wheel/odds";
import { finishPick, startPick } from "@/services/wheel/picks";
import { isDoneForToday } from "@/services/wheel/reasons";
import { segmentsOf } from "@/services/wheel/spin";
import { type ActiveSpin, useActiveSpin } from "./useActiveSpin";

const PHASE_MOODS: Record<ActiveSpin["phase"], Mood> = {
  windUp: "bracing",
  spinning: "dizzy",
  result: "tada",
};
const NO_ODDS: ActivityOdds[] = [];
const CELEBRATION_MS = 1400;
const SWAP_MS = 480;

function restingMood(odds: readonly ActivityOdds[], eligibleCount: number): Mood {
  if (makesAWheel(eligibleCount)) return "idle";
  return eligibleCount === 0 && odds.some(isDoneForToday) ? "asleep" : "shrugging";
}

export function useSpinState() {
  const { analytics } = useApp();
  const data = useData("pools", "device");
  const byPool = useOddsByPool();
  const perform = usePerform();
  const playDoneFeedback = useDoneFeedback();
  const go = useGo();
  const [celebrating, celebrate] = useTimedFlag(CELEBRATION_MS);
  const [swapping, startSwap] = useTimedFlag(SWAP_MS);
  const [jammed, jam] = useTimedFlag(SWAP_MS);
  const [bracing, setBracing] = useState(false);
  const [waitingToStart, setWaitingToStart] = useState<Activity>();

  // Whatever was just done is celebrated here, also when it was finished on the timer or another tab.
  const doneCount = useSelected(({ completions }) => completions.length);
  const [seenCount, setSeenCount] = useState(doneCount);
  if (useVisible() && doneCount !== seenCount) {
    setSeenCount(doneCount);
    if (doneCount === seenCount + 1) celebrate();
  }

  const pool = chosenPool(data);
  const odds = (pool && byPool.get(pool.id)) ?? NO_ODDS;
  const eligible = onWheel(odds);
  const liveSegments = segmentsOf(eligible);
  const { activeSpin, rotation, spin, close } = useActiveSpin({
    poolId: pool?.id,
    odds,
    eligible,
    skipDeclined: !!data.device.respinSkipsDeclined,
    restingRotation: -(liveSegments[0]?.to ?? 0) / 2,
  });
  const isBlocked = !activeSpin && !makesAWheel(eligible.length);

  /** Takes the card's pick or the last activity left; nothing if a first tap has taken it already. */
  function take({ id }: Activity) {
    if (!activeSpin) return { activityId: id };
    const closed = close();
    return closed && { activityId: id, spinId: closed.id };
  }

  function finish(activity: Activity) {
    // The last one left stays on screen after Done, so a double tap would count it twice.
    const picked = !activeSpin && celebrating ? undefined : take(activity);
    if (!picked) return;
    perform(finishPick, picked, `Done: ${activity.name}`);
    playDoneFeedback();
  }

  function startNow(activity: Activity) {
    setWaitingToStart(undefined);
    const picked = take(activity);
    if (!picked) return;
    perform(startPick, picked);
    analytics.track("focus_started");
    go.focus();
  }

  const activeMood = activeSpin ? PHASE_MOODS[activeSpin.phase] : celebrating ? "cheering" : undefined;
  const isTurning = !!activeSpin && activeSpin.phase !== "result";
  return {
    pool,
    byPool,
    odds,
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
    dismiss: () => void close(),
    finish,
    start: (activity: Activity) => (data.device.timer ? setWaitingToStart(activity) : startNow(activity)),
    /** Set while the user is asked whether a running timer may be replaced. */
    replacement: waitingToStart && {
      confirm: () => startNow(waitingToStart),
      cancel: () => setWaitingToStart(undefined),
    },
    choosePool(poolId: string) {
      if (poolId === pool?.id || isTurning) return;
      perform(changeDevice, { poolId });
      startSwap();
    },
  };
}

export type SpinState = ReturnType<typeof useSpinState>;
