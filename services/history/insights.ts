// Plain observations, each made only with enough behind it. They never scold, and change nothing.
import { acceptedBlocks } from "@/services/planner/weeks";
import type { Activity } from "@/services/records/activity";
import type { Data } from "@/services/records/data";
import { wallMinutes } from "@/services/time/clockTime";
import { addDays, type Day, dayNumber } from "@/services/time/days";
import { groupBy } from "@/services/utils/lists";

type InsightData = Pick<Data, "activities" | "completions" | "spinEvents" | "plans" | "blocks">;

export interface Insight {
  kind: "turnedDown" | "timeOfDay" | "notDone";
  text: string;
  activity?: Activity;
}

const RECENT_WEEKS = 8;
const SPINS = 10;
const OFTEN_TURNED_DOWN = 8;

function turnedDown({ activities, spinEvents }: InsightData, today: Day): Insight | undefined {
  const since = addDays(today, -7 * RECENT_WEEKS);
  const spins = groupBy(
    spinEvents.filter(({ at }) => at >= since),
    ({ activityId }) => activityId,
  );
  const [most] = activities
    .flatMap((activity) => {
      const last =
        spins
          .get(activity.id)
          ?.sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
          .slice(-SPINS) ?? [];
      const count = last.filter(({ outcome }) => outcome === "respun" || outcome === "dismissed").length;
      return !activity.archived && last.length === SPINS && count >= OFTEN_TURNED_DOWN
        ? { activity, count }
        : [];
    })
    .sort((a, b) => b.count - a.count);
  return (
    most && {
      kind: "turnedDown",
      activity: most.activity,
      text: `You turned down ${most.activity.name} ${most.count} of the last ${SPINS} times.`,
    }
  );
}

const FEWEST_BLOCKS = 10;
const CLEAR_GAP_IN_TENTHS = 3;
const LATE_HOUR = 20;
const PARTS_OF_DAY = [
  { until: 12, name: "morning" },
  { until: 17, name: "afternoon" },
  { until: LATE_HOUR, name: "early evening" },
];

function timeOfDay(
  data: InsightData,
  today: Day,
  clockText: (minutes: number) => string,
): Insight | undefined {
  const past = acceptedBlocks(data, addDays(today, -7 * RECENT_WEEKS), 7 * RECENT_WEEKS);
  const byPart = groupBy(past, ({ from }) =>
    PARTS_OF_DAY.find(({ until }) => wallMinutes(from) < until * 60),
  );
  const rates = [...byPart]
    .filter(([, blocks]) => blocks.length >= FEWEST_BLOCKS)
    .map(([part, blocks]) => {
      const done = blocks.filter(({ block }) => block.status === "done").length;
      const tenths = Math.round((10 * done) / blocks.length);
      const which = part ? `${part.name} blocks` : `blocks after ${clockText(LATE_HOUR * 60)}`;
      return { tenths, text: `${tenths} in 10 ${which}`, figures: `${done} of ${blocks.length}` };
    })
    .sort((a, b) => b.tenths - a.tenths);
  const [best, worst] = [rates[0], rates.at(-1)];
  if (!best || !worst || best.tenths - worst.tenths < CLEAR_GAP_IN_TENTHS) return undefined;
  return {
    kind: "timeOfDay",
    text: `You do ${best.text} (${best.figures}), and ${worst.text} (${worst.figures}).`,
  };
}

const FEWEST_DONES = 3;
const LONG_AGO_DAYS = 28;

/** Of the activities that were a habit and have stopped, the one that was done most. */
function notDone({ activities, completions }: InsightData, today: Day): Insight | undefined {
  const habits = new Map(activities.map((activity) => [activity.id, { activity, count: 0, last: "" }]));
  for (const { activityId, day } of completions) {
    const habit = habits.get(activityId);
    if (!habit) continue;
    habit.count++;
    if (day > habit.last) habit.last = day;
  }
  const [most] = [...habits.values()]
    .filter(({ activity, count }) => count >= FEWEST_DONES && !activity.archived && !activity.once)
    .map((habit) => ({ ...habit, daysAgo: dayNumber(today) - dayNumber(habit.last) }))
    .filter(({ activity, daysAgo }) => daysAgo >= LONG_AGO_DAYS + (activity.everyDays ?? 0))
    .sort((a, b) => b.count - a.count);
  return (
    most && {
      kind: "notDone",
      activity: most.activity,
      text: `${most.activity.name} has not been done for ${Math.floor(most.daysAgo / 7)} weeks.`,
    }
  );
}

export const insightsOf = (
  data: InsightData,
  today: Day,
  clockText: (minutes: number) => string,
): Insight[] =>
  [turnedDown(data, today), timeOfDay(data, today, clockText), notDone(data, today)].flatMap(
    (insight) => insight ?? [],
  );
