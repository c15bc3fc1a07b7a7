import { useEffect, useState } from "react";
import { useApp } from "@/hooks/useApp";
import { useSelected } from "@/hooks/useData";
import { countingDay } from "@/services/history/countingDay";
import { type NewBest, newBestStreak } from "@/services/history/streaks";
import { changeDevice, type Data } from "@/services/records/data";

export const SHOWN_MS = 4000;

/** The best streak that a Done has just set. It passes by itself, or when that Done is undone. */
export function useNewBest() {
  const { database, clock } = useApp();
  const [shown, setShown] = useState<NewBest & { completionId?: string }>();
  const stands = useSelected(
    ({ completions }) => !!shown && completions.some(({ id }) => id === shown.completionId),
  );

  useEffect(() => {
    if (!shown) return;
    const leaving = setTimeout(() => setShown(undefined), SHOWN_MS);
    return () => clearTimeout(leaving);
  }, [shown]);

  /** Takes the data on both sides of a Done, and tells whether it set a new best. */
  function celebrateIfBest(before: Data, after: Data): boolean {
    const today = countingDay(clock.now(), after.settings);
    const best = newBestStreak(before, after, today);
    if (!best) return false;
    // A change of its own, so that undoing the Done does not forget it.
    database.perform(changeDevice, { celebratedOn: today });
    setShown({ ...best, completionId: after.completions.at(-1)?.id });
    return true;
  }

  return { newBest: stands ? shown : undefined, celebrateIfBest };
}
