import { ErrorText } from "@/components/ui/ErrorText";
import { groupWindows } from "@/services/planner/windows";
import type { RuleSet, TimeWindow } from "@/services/records/ruleSet";
import { useWindowText } from "./useWindowText";

/** Names the windows that a new block size has just taken out of the rules. */
export function LostWindows({ windows, rules }: { windows: readonly TimeWindow[]; rules: RuleSet }) {
  const windowText = useWindowText(rules.weekStart);
  if (windows.length === 0) return null;
  const names = [...groupWindows(windows).values()]
    .map(windowText)
    .map(({ times, days }) => `${times} (${days})`);
  return (
    <ErrorText
      message={`no ${rules.blockMinutes}-minute block is left for ${names.join(" or ")}, so that time went to the pool beside it.`}
    />
  );
}
