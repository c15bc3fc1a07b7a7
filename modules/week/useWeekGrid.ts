import { useState } from "react";
import { TOUCH } from "@/constants/layout";
import { layOutWeek } from "@/services/planner/gridLayout";
import { type Day, dayOf } from "@/services/time/days";
import type { ShownBlock } from "./useWeekState";

/** The width of the hours beside the columns. */
export const GUTTER = 36;

/** The week's layout, and the day that is open as a list. */
export function useWeekGrid(week: Day, timedBlocks: readonly ShownBlock[]) {
  const [askedDay, setOpenDay] = useState<Day>();
  const layout = layOutWeek(week, timedBlocks, TOUCH + 2);
  const openDay = layout.days.find((day) => day === askedDay);
  const shown = openDay ? timedBlocks.filter(({ from }) => dayOf(from) === openDay) : timedBlocks;
  return { ...layout, shown, openDay, setOpenDay };
}

export type WeekGridState = ReturnType<typeof useWeekGrid>;
