// A done block has exactly one completion, and any other block has none.
import { updateActivities, withoutFutureBlocks } from "@/services/activities/editActivities";
import { countingDay } from "@/services/history/countingDay";
import { markBlock } from "@/services/planner/editBlocks";
import { acceptedBlocks, blocksToCome, findBlock, type TimedBlock } from "@/services/planner/weeks";
import type { Change, Data } from "@/services/records/data";
import type { Completion } from "@/services/records/history";
import { addDays } from "@/services/time/days";

export const isOneOff = ({ activities }: Data, activityId: string): boolean =>
  activities.some(({ id, once }) => once && id === activityId);

/** The block that a completion ticks: the activity's open one on its day that is nearest in time, or a one-off's on any day. */
export function blockToTick(
  data: Data,
  { activityId, day, completedAt }: Completion,
  now: number,
): TimedBlock | undefined {
  const toCome =
    isOneOff(data, activityId) && blocksToCome(data, now).find((each) => each.activityId === activityId);
  if (toCome) return toCome;

  const at = Date.parse(completedAt);
  const distance = ({ from, to }: TimedBlock) => Math.max(0, from - at, at - to);
  // After travel, a block can lie on a day beside its plan's week.
  return acceptedBlocks(data, addDays(day, -1), 3)
    .filter(
      ({ block, from }) =>
        block.activityId === activityId &&
        block.status === "planned" &&
        countingDay(from, data.settings) === day,
    )
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** What follows from a new completion: its block is done, and a one-off is crossed off. */
export const afterDone: Change<Completion> = (data, { planBlockId, activityId }, context) => {
  const ticked = planBlockId ? markBlock(data, planBlockId, "done", context) : data;
  return isOneOff(data, activityId)
    ? updateActivities(ticked, { ids: [activityId], edits: { archived: true } }, context)
    : ticked;
};

/** Opens a block again. One still to come of an activity that has left the plans goes, as its others did. */
export const reopenBlock: Change<string | undefined> = (data, blockId, context) => {
  const found = findBlock(data, blockId);
  if (!found) return data;
  const reopened = markBlock(data, found.block.id, "planned", context);
  const isInUse = data.activities.some(({ id, archived }) => id === found.activityId && !archived);
  return isInUse ? reopened : withoutFutureBlocks(reopened, [found.activityId], context.now);
};
