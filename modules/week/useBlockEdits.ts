import { useApp } from "@/hooks/useApp";
import { useBlockText } from "@/hooks/useBlockText";
import { usePerform } from "@/hooks/usePerform";
import { setBlockStatus } from "@/services/done/editCompletions";
import { blockInView, removeBlock, togglePin } from "@/services/planner/editBlocks";
import {
  nextFreeSlot,
  type Place,
  placeBlock,
  type Verdict,
  verdictsAt,
} from "@/services/planner/placeBlock";
import { around } from "@/services/planner/plannable";
import { swapBlock, swapChoices } from "@/services/planner/swap";
import type { ShownBlock } from "@/services/planner/weekView";
import type { Activity } from "@/services/records/activity";
import { capitalized } from "@/services/text/wording";
import { addDays, dayOf, type Interval } from "@/services/time/days";
import type { WeekState } from "./useWeekState";

const DELETED: Verdict = { refusal: "cannot be moved" };

/** Every edit of a block, each with its undo. One that can be refused returns why. */
export function useBlockEdits({ data, now, busy: shownBusy, isPreview, readBusy }: WeekState) {
  const { database, clock } = useApp();
  const perform = usePerform();
  const { startOf } = useBlockText();
  // The data may change while the calendar is read.
  const latest = () => database.state.getState().data;
  const targetOf = ({ block }: ShownBlock) => ({ blockId: block.id, inPreview: isPreview });
  const activityOf = ({ activityId }: ShownBlock) => data.activities.find(({ id }) => id === activityId);

  function put(activity: Activity, place: Place, news: string, busy: readonly Interval[]) {
    const { refusal, brokenRule } = verdictsAt(latest(), place, { now: clock.now(), busy })(activity);
    if (refusal) return `${activity.name} ${refusal}`;
    const input = { ...place, activityId: activity.id };
    perform(around(busy, placeBlock), input, brokenRule ? `${news}. It ${brokenRule}.` : news);
    return undefined;
  }

  function move(shown: ShownBlock, from: number, busy?: readonly Interval[]) {
    const activity = activityOf(shown);
    if (!activity) return `${shown.appearance.name} ${DELETED.refusal}`;
    const news = `Moved ${activity.name} to ${startOf({ from })}`;
    return put(activity, { ...targetOf(shown), from }, news, busy ?? shownBusy);
  }

  return {
    move,
    verdictOnMove(shown: ShownBlock, from: number): Verdict {
      const activity = activityOf(shown);
      const place = { ...targetOf(shown), from };
      return activity ? verdictsAt(data, place, { now, busy: shownBusy })(activity) : DELETED;
    },
    async moveToNextFree(shown: ShownBlock) {
      // The search covers the whole of that day's week, and the next.
      const busy = await readBusy(addDays(dayOf(Math.max(now, shown.from)), -7), 21);
      const from = nextFreeSlot(latest(), targetOf(shown), { now: clock.now(), busy });
      return from === undefined
        ? "no free slot is left for it; pick a time yourself"
        : move(shown, from, busy);
    },
    async choose(activity: Activity, place: Place) {
      const news = `Planned ${activity.name} for ${startOf(place)}`;
      return put(activity, place, news, await readBusy(dayOf(place.from), 2));
    },
    async swap(shown: ShownBlock) {
      const busy = await readBusy(dayOf(shown.from), 2);
      const found = blockInView(latest(), targetOf(shown));
      const error = found && swapChoices(latest(), found, { now: clock.now(), busy }).error;
      if (!error) perform(around(busy, swapBlock), targetOf(shown), `Swapped out ${shown.appearance.name}`);
      return error;
    },
    mark({ block, appearance }: ShownBlock, status: "planned" | "skipped") {
      perform(setBlockStatus, { id: block.id, status }, `${capitalized(status)}: ${appearance.name}`);
    },
    togglePin(shown: ShownBlock) {
      perform(
        togglePin,
        targetOf(shown),
        `${shown.block.pinned ? "Unpinned" : "Pinned"} ${shown.appearance.name}`,
      );
    },
    remove(shown: ShownBlock) {
      perform(removeBlock, targetOf(shown), `Removed ${shown.appearance.name}`);
    },
  };
}
