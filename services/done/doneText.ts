import { appearanceOf } from "@/services/activities/appearance";
import { countingDay } from "@/services/history/countingDay";
import type { Data } from "@/services/records/data";
import { minutesText } from "@/services/text/wording";
import { formatDay } from "@/services/time/days";
import { type Done, staysToDo } from "./finishActivity";

/** What the Done that led to `data` recorded, with its day where that is not today. */
export function doneText(data: Data, done: Done, now: number): string {
  const { minutes, day } = data.completions.at(-1)!;
  const { name } = appearanceOf(data.activities, done.activityId);
  const when = day === countingDay(now, data.settings) ? "" : `, for ${formatDay(day, "ddd D MMM")}`;
  return `${staysToDo(data, done) ? "Recorded" : "Done"}: ${name}, ${minutesText(minutes)}${when}`;
}
