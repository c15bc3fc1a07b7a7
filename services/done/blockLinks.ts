// A done block has exactly one completion, and any other block has none.
import { markBlock } from "@/services/planner/editBlocks";
import { acceptedBlocks, type TimedBlock } from "@/services/planner/weeks";
import type { Data } from "@/services/records/data";
import type { Completion } from "@/services/records/history";
import { addDays, dayOf } from "@/services/time/days";

/** The activity's open block on the completion's day that is nearest to it in time. */
export function nearestOpenBlock(
  data: Data,
  { activityId, day, completedAt }: Completion,
): TimedBlock | undefined {
  const at = Date.parse(completedAt);
  const distance = ({ from, to }: TimedBlock) => Math.max(0, from - at, at - to);
  // After travel, a block can lie on a day beside its plan's week.
  return acceptedBlocks(data, addDays(day, -1), 3)
    .filter(
      ({ block, from }) =>
        block.activityId === activityId && block.status === "planned" && dayOf(from) === day,
    )
    .sort((a, b) => distance(a) - distance(b))[0];
}

export const tickBlockOf = (data: Data, { planBlockId }: Completion): Data =>
  planBlockId ? markBlock(data, planBlockId, "done") : data;

export const reopenBlockOf = (data: Data, { planBlockId }: Completion): Data =>
  planBlockId ? markBlock(data, planBlockId, "planned") : data;
