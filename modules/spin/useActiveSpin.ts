import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useAnimated } from "@/hooks/useAnimated";
import { useApp } from "@/hooks/useApp";
import { useFeedback } from "@/hooks/useFeedback";
import { usePerform } from "@/hooks/usePerform";
import { type ActivityOdds, makesAWheel, oddsWithout } from "@/services/wheel/odds";
import { toggleSitOut } from "@/services/wheel/sitOut";
import { planSpin, type Spin, wheelWithout, WIND_UP } from "@/services/wheel/spin";
import { recordSpin, settleSpin } from "@/services/wheel/spinEvents";
import { motionOf } from "./spinMotion";

/** A spin from the pull until its card closes. Its segments stay as they were at the pull. */
export interface ActiveSpin extends Spin {
  id: string;
  poolId: string;
  phase: "windUp" | "spinning" | "result";
  motion: ReturnType<typeof motionOf>;
  /** What was turned down since the last pick was taken or dismissed, oldest first. */
  declinedIds: string[];
}

interface SpinOptions {
  poolId?: string;
  eligible: readonly ActivityOdds[];
  skipDeclined: boolean;
  restingRotation: number;
}

export function useActiveSpin({ poolId, eligible, skipDeclined, restingRotation }: SpinOptions) {
  const { random, newId, analytics } = useApp();
  const perform = usePerform();
  const cue = useFeedback();
  const animated = useAnimated();
  const [activeSpin, setActiveSpin] = useState<ActiveSpin>();
  const [lastRotation, setLastRotation] = useState<number>();
  // Two presses can land before the screen is drawn again; only the first may act on a spin.
  const actedOn = useRef<ActiveSpin>(undefined);
  const isTurning = useRef(false);

  const stillOnWheel = eligible.some(({ activity }) => activity.id === activeSpin?.winner.activity.id);
  if (activeSpin && (activeSpin.poolId !== poolId || !stillOnWheel)) setActiveSpin(undefined);
  const canSpin = !!activeSpin || makesAWheel(eligible.length);
  const rotation = (canSpin ? lastRotation : undefined) ?? restingRotation;

  const advance = useEffectEvent((phase: ActiveSpin["phase"]) => {
    if (!activeSpin) return;
    setActiveSpin({ ...activeSpin, phase });
    if (phase !== "result") return;
    cue("success", "bell");
    AccessibilityInfo.announceForAccessibility(`The wheel says ${activeSpin.winner.activity.name}`);
  });

  const tick = useEffectEvent(() => cue("tick", "tick"));

  const turning = activeSpin?.phase === "result" ? undefined : activeSpin?.motion;
  useEffect(() => {
    isTurning.current = !!turning;
    if (!turning) return;
    const { durationMs, hits } = turning;
    // Out of sight, or with Reduce Motion, the result comes at once.
    const timers = animated
      ? [
          setTimeout(() => advance("spinning"), durationMs * WIND_UP),
          ...hits.map(({ atMs }) => setTimeout(() => tick(), atMs)),
          setTimeout(() => advance("result"), durationMs),
        ]
      : [setTimeout(() => advance("result"))];
    return () => timers.forEach(clearTimeout);
  }, [turning, animated]);

  /** Closes the card. Returns its spin, or nothing if that was closed already. */
  function close(): ActiveSpin | undefined {
    if (activeSpin?.phase !== "result" || actedOn.current === activeSpin) return undefined;
    actedOn.current = activeSpin;
    setActiveSpin(undefined);
    return activeSpin;
  }

  function turn(odds: readonly ActivityOdds[], force: number, declined?: ActiveSpin) {
    if (!poolId || !makesAWheel(odds.length)) return;
    if (declined) perform(settleSpin, { id: declined.id, outcome: "respun" });

    const declinedIds = declined ? [...declined.declinedIds, declined.winner.activity.id] : [];
    const { segments, certain } = wheelWithout(odds, skipDeclined ? declinedIds : []);
    const next = {
      ...planSpin(segments, rotation, force, random, certain),
      id: newId(),
      poolId,
      declinedIds,
    };
    isTurning.current = true;
    perform(recordSpin, { id: next.id, poolId, activityId: next.winner.activity.id });
    analytics.track("wheel_spun");
    setActiveSpin({ ...next, phase: "windUp", motion: motionOf(next) });
    setLastRotation(next.to);
  }

  /** Spins, unless the wheel is turning. Over an open card it is a respin. */
  function spin(force: number) {
    if (!isTurning.current) turn(eligible, force, close());
  }

  /** Sits the card's activity out for the day, and spins the others if they make a wheel. */
  function sitOutWinner(force: number) {
    const declined = close();
    if (!declined) return;
    const { id, name } = declined.winner.activity;
    perform(toggleSitOut, id, `${name} sits out today`);
    turn(oddsWithout(eligible, id), force, declined);
  }

  return { activeSpin, rotation, spin, sitOutWinner, close };
}
