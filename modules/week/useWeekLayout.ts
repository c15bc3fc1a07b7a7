import { useState } from "react";
import { TOUCH } from "@/constants/layout";
import { useLargeText } from "@/hooks/useTheme";
import { layOutDay } from "@/services/planner/dayLayout";
import { layOutWeek } from "@/services/planner/gridLayout";
import type { ClockSpan } from "@/services/planner/hourScale";
import type { Day } from "@/services/time/days";
import type { WeekState } from "./useWeekState";

/** The height of the shortest block. */
const ROW = TOUCH + 8;
const LARGE_TEXT_ROW = TOUCH + 16;

/** The week's grid, and the timeline of the day that is open. */
export function useWeekLayout({ week, timedBlocks, busy, now, planRules }: WeekState) {
  const [askedDay, setAskedDay] = useState<Day>();
  const [unfolded, setUnfolded] = useState<ClockSpan[]>([]);
  const dayRow = useLargeText() ? LARGE_TEXT_ROW : ROW;
  const grid = layOutWeek(week, timedBlocks, ROW, { busy, now });
  const day = grid.days.find((each) => each === askedDay);
  return {
    grid,
    timeline: day
      ? { day, ...layOutDay(day, timedBlocks, dayRow, { rules: planRules, busy, now, unfolded }) }
      : undefined,
    openDay(next?: Day) {
      setAskedDay(next);
      setUnfolded([]);
    },
    unfold: (fold: ClockSpan) => setUnfolded([...unfolded, fold]),
  };
}

type WeekLayout = ReturnType<typeof useWeekLayout>;
export type Grid = WeekLayout["grid"];
export type Timeline = NonNullable<WeekLayout["timeline"]>;
