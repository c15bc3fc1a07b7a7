import { useState } from "react";
import { useApp } from "./useApp";

/** `notices.attempt` for slow work that must not run twice at once: while `busy`, a call does nothing. */
export function useBusyAttempt() {
  const { notices } = useApp();
  const [busy, setBusy] = useState(false);

  async function attempt(failure: string, work: () => Promise<unknown>) {
    if (busy) return;
    setBusy(true);
    // An error stays until it is dismissed, so that of an earlier try would outlast this one's success.
    notices.dismiss();
    await notices.attempt(failure, work);
    setBusy(false);
  }

  return { busy, attempt };
}
