import { useState } from "react";
import type { Mood } from "@/components/art/moods";
import { useApp } from "@/hooks/useApp";
import { useCheer } from "@/hooks/useCheer";
import { useData, useSelected, useVisible } from "@/hooks/useData";
import { useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { usePulse } from "@/hooks/usePulse";
import { useStandings } from "@/hooks/useStandings";
import { chosenPool } from "@/services/pools/order";
import type { Activity } from "@/services/records/activity";
import { changeDevice } from "@/services/records/data";
import { onWheel, type Standing } from "@/services/wheel/odds";
import { finishPick, startPick } from "@/services/wheel/picks";
import { isDoneForToday } from "@/services/wheel/reasons";
import { segmentsOf } from "@/services/wheel/spin";
import { type Round, useRound } from "./useRound";

const PHASE_MOODS: Record<Round["phase"], Mood> = { windUp: "bracing", spinning: "dizzy", result: "tada" };
const NO_STANDINGS: Standing[] = [];
const CELEBRATION_MS = 1400;
const SWAP_MS = 480;

function restingMood(standings: readonly Standing[], eligibleCount: number): Mood {
  if (eligibleCount >= 2) return "idle";
  return eligibleCount === 0 && standings.some(isDoneForToday) ? "asleep" : "shrugging";
}

export function useSpinState() {
  const { analytics } = useApp();
  const data = useData("pools", "device");
  const byPool = useStandings();
  const perform = usePerform();
  const cheer = useCheer();
  const go = useGo();
  const [celebrating, celebrate] = usePulse(CELEBRATION_MS);
  const [swapping, flourish] = usePulse(SWAP_MS);
  const [jammed, jam] = usePulse(SWAP_MS);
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
  const standings = (pool && byPool.get(pool.id)) ?? NO_STANDINGS;
  const eligible = onWheel(standings);
  const liveSegments = segmentsOf(eligible);
  const { round, rotation, spin, close } = useRound({
    poolId: pool?.id,
    standings,
    eligible,
    skipDeclined: !!data.device.respinSkipsDeclined,
    restingRotation: -(liveSegments[0]?.to ?? 0) / 2,
  });
  const isBlocked = !round && eligible.length < 2;

  /** Takes the card's pick or the last activity left; nothing if a first tap has taken it already. */
  function take({ id }: Activity) {
    if (!round) return { activityId: id };
    const closed = close();
    return closed && { activityId: id, spinId: closed.id };
  }

  function finish(activity: Activity) {
    // The last one left stays on screen after Done, so a double tap would count it twice.
    const picked = !round && celebrating ? undefined : take(activity);
    if (!picked) return;
    perform(finishPick, picked, `Done: ${activity.name}`);
    cheer();
  }

  function startNow(activity: Activity) {
    setWaitingToStart(undefined);
    const picked = take(activity);
    if (!picked) return;
    perform(startPick, picked);
    analytics.track("focus_started");
    go.focus();
  }

  const activeMood = round ? PHASE_MOODS[round.phase] : celebrating ? "cheering" : undefined;
  const isTurning = !!round && round.phase !== "result";
  return {
    pool,
    byPool,
    standings,
    eligible,
    round,
    rotation,
    segments: round?.segments ?? liveSegments,
    mood: bracing && !isTurning ? "bracing" : (activeMood ?? restingMood(standings, eligible.length)),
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
      flourish();
    },
  };
}

export type SpinState = ReturnType<typeof useSpinState>;
