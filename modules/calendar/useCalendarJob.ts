import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";
import type { ExportBlocker, Preview, Summary } from "@/services/calendar/exporter";
import { causeOf } from "@/services/text/wording";

export type Stage =
  | ExportBlocker
  | Preview
  | Summary
  | { stage: "looking" }
  | { stage: "writing"; done: number; total: number }
  | { stage: "failed"; cause: string };

/**
 * Follows jobs on the calendar; only the latest is shown. `look` runs when the sheet opens, where it may ask for
 * permission, and again without asking when `watched` changes or the user comes back from another app.
 */
export function useCalendarJob(look: (ask: boolean) => Promise<Stage>, watched?: unknown) {
  const [shown, setShown] = useState<Stage>({ stage: "looking" });
  const latest = useRef<object>(undefined);

  function follow(job: Promise<Stage>) {
    latest.current = job;
    void job
      .catch((error): Stage => ({ stage: "failed", cause: causeOf(error) }))
      .then((stage) => latest.current === job && setShown(stage));
  }

  const refresh = useEffectEvent(() => {
    if (shown.stage !== "writing" && shown.stage !== "summary") follow(look(latest.current === undefined));
  });
  useEffect(() => {
    refresh();
    const resume = AppState.addEventListener("change", (state) => state === "active" && refresh());
    return () => resume.remove();
  }, [watched]);

  return { shown, setShown, follow };
}
