import { createContext, use } from "react";
import type { Done, Origin } from "@/services/done/finishActivity";

/** Either may ask the user first; `after` is called only if it went ahead. */
export interface StartAndFinish {
  start: (origin: Origin, after?: () => void) => void;
  finish: (done: Done, after?: () => void) => void;
}

export const StartAndFinishContext = createContext<StartAndFinish | undefined>(undefined);

/** What every Start and Done button calls. */
export function useStartAndFinish(): StartAndFinish {
  const actions = use(StartAndFinishContext);
  if (!actions) throw new Error("useStartAndFinish needs the app's navigation above it.");
  return actions;
}
