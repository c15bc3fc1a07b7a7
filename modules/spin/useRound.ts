import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useAnimated } from "@/hooks/useAnimated";
import { useApp } from "@/hooks/useApp";
import { useFeedback } from "@/hooks/useFeedback";
import { usePerform } from "@/hooks/usePerform";
import type { Standing } from "@/services/wheel/odds";
import { planSpin, segmentsOf, type Spin, WIND_UP, withoutDeclined } from "@/services/wheel/spin";
import { recordSpin, settleSpin } from "@/services/wheel/spinEvents";
import { motionOf } from "./spinMotion";

/** A spin from the pull until its card closes. Its segments stay as they were at the pull. */
export interface Round extends Spin {
  id: string;
  poolId: string;
  phase: "windUp" | "spinning" | "result";
  motion: ReturnType<typeof motionOf>;
  /** What was turned down since the last pick was taken or dismissed, oldest first. */
  declinedIds: string[];
}

interface Table {
  poolId?: string;
  /** Every activity of the pool, and those of them that can be picked now. */
  standings: readonly Standing[];
  eligible: readonly Standing[];
  skipDeclined: boolean;
  restingRotation: number;
}

export function useRound({ poolId, standings, eligible, skipDeclined, restingRotation }: Table) {
  const { random, newId, analytics } = useApp();
  const perform = usePerform();
  const cue = useFeedback();
  const animated = useAnimated();
  const [round, setRound] = useState<Round>();
  const [lastRotation, setLastRotation] = useState<number>();
  // Two presses can land before the screen is drawn again; only the first may act on a round.
  const actedOn = useRef<Round>(undefined);
  const isTurning = useRef(false);

  const stillInPool = standings.some(({ activity }) => activity.id === round?.winner.activity.id);
  if (round && (round.poolId !== poolId || !stillInPool)) setRound(undefined);
  const rotation = lastRotation ?? restingRotation;

  const advance = useEffectEvent((phase: Round["phase"]) => {
    if (!round) return;
    setRound({ ...round, phase });
    if (phase !== "result") return;
    cue("success", "bell");
    AccessibilityInfo.announceForAccessibility(`The wheel says ${round.winner.activity.name}`);
  });

  const turningMs = round && round.phase !== "result" ? round.durationMs : undefined;
  useEffect(() => {
    isTurning.current = turningMs !== undefined;
    if (turningMs === undefined) return;
    // Out of sight, or with Reduce Motion, the result comes at once.
    const timers = animated
      ? [
          setTimeout(() => advance("spinning"), turningMs * WIND_UP),
          setTimeout(() => advance("result"), turningMs),
        ]
      : [setTimeout(() => advance("result"))];
    return () => timers.forEach(clearTimeout);
  }, [turningMs, animated]);

  /** Closes the card. Returns its round, or nothing if that was closed already. */
  function close(): Round | undefined {
    if (round?.phase !== "result" || actedOn.current === round) return undefined;
    actedOn.current = round;
    setRound(undefined);
    return round;
  }

  /** Spins, unless the wheel is turning. Over an open card it is a respin. */
  function spin(force: number) {
    if (isTurning.current) return;
    const declined = close();
    if (declined) perform(settleSpin, { id: declined.id, outcome: "respun" });
    if (!poolId || eligible.length < 2) return;

    const declinedIds = declined ? [...declined.declinedIds, declined.winner.activity.id] : [];
    const segments = segmentsOf(skipDeclined ? withoutDeclined(eligible, declinedIds) : eligible);
    const next = { ...planSpin(segments, rotation, force, random), id: newId(), poolId, declinedIds };
    isTurning.current = true;
    perform(recordSpin, { id: next.id, poolId, activityId: next.winner.activity.id });
    analytics.track("wheel_spun");
    setRound({ ...next, phase: "windUp", motion: motionOf(next) });
    setLastRotation(next.to);
  }

  return { round, rotation, spin, close };
}
