import { DAY_MINUTES, wallMinutes } from "@/services/time/clockTime";
import { type Day, type Interval, intervalOf, overlap } from "@/services/time/days";
import type { ClockSpan } from "./hourScale";

export interface Meeting extends Interval {
  title: string;
}

export interface BusyBand extends ClockSpan {
  titles: string[];
}

/** A day's busy time. Meetings that overlap make one band, so that no title hides another. */
export function busyBands(day: Day, busy: readonly Meeting[]): BusyBand[] {
  const whole = intervalOf(day);
  const bands: BusyBand[] = [];
  for (const meeting of busy.filter((each) => overlap(each, whole)).sort((a, b) => a.from - b.from)) {
    const from = wallMinutes(Math.max(meeting.from, whole.from));
    const to = meeting.to < whole.to ? Math.max(from + 1, wallMinutes(meeting.to)) : DAY_MINUTES;
    const last = bands.at(-1);
    if (last && from < last.to) {
      last.to = Math.max(last.to, to);
      last.titles.push(meeting.title);
    } else bands.push({ from, to, titles: [meeting.title] });
  }
  return bands;
}
