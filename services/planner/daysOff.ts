import { type Change, changeSettings } from "@/services/records/data";
import { addDays, type Day, dayOf } from "@/services/time/days";
import { without } from "@/services/utils/lists";
import { plansOver, timedBlocksOf } from "./weeks";

/** Clears the day's open blocks. Auto-Week then plans nothing on it. */
export const takeDayOff: Change<Day> = (data, day, context) => {
  const live = plansOver(data.plans, addDays(day, -1), 3).filter(({ status }) => status !== "archived");
  const open = new Set(
    timedBlocksOf(live, data.blocks).flatMap(({ block, from }) =>
      block.status === "planned" && dayOf(from) === day ? block : [],
    ),
  );
  const daysOff = [...new Set([...(data.settings.daysOff ?? []), day])].sort();
  return changeSettings(
    { ...data, blocks: without(data.blocks, (block) => open.has(block)) },
    { daysOff },
    context,
  );
};

export const putDayBack: Change<Day> = (data, day, context) =>
  changeSettings(data, { daysOff: data.settings.daysOff?.filter((other) => other !== day) }, context);
