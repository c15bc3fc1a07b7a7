import type { PlanBlock, WeekPlan } from "@/services/records/plan";
import { addDays, dayOf, overlap, toInstant, weekLater } from "@/services/time/days";
import { byId } from "@/services/utils/lists";
import { draftFromSeed } from "./generate";
import type { PlanChange, PlannerData } from "./plannable";
import { fixedBlocks } from "./preview";
import { acceptedBlocks, draftOf, movedTo, type TimedBlock } from "./weeks";

/** Last week's pinned blocks, a week later, as far as the draft can still take them. A one-off does not repeat. */
export function repeatablePins(data: PlannerData, draft: WeekPlan, now: number): TimedBlock[] {
  const activities = byId(data.activities);
  const fixed = fixedBlocks(data, draft, now);
  return acceptedBlocks(data, addDays(draft.weekStartDate, -7)).flatMap((old) => {
    const activity = activities.get(old.activityId);
    if (!old.block.pinned || !activity || activity.archived || activity.once) return [];
    const from = weekLater(old.from);
    const again = { ...old, from, to: from + old.to - old.from };
    return from < now ||
      data.settings.daysOff?.includes(dayOf(from)) ||
      fixed.some((other) => overlap(again, other))
      ? []
      : again;
  });
}

/** Pins them in the draft, and plans the rest of it around them. */
export const repeatPins: PlanChange<void> = (data, _, context) => {
  const draft = draftOf(data);
  if (!draft) return data;
  const pins = repeatablePins(data, draft, context.now).map((pin): PlanBlock => ({
    ...movedTo(draft, pin),
    id: context.newId(),
    start: toInstant(pin.from),
    status: "planned",
    calendarEventId: undefined,
  }));
  return draftFromSeed({ ...data, blocks: [...data.blocks, ...pins] }, draft, context);
};
