// Holds every figure to a count that walks the calendar a day at a time.
import fc from "fast-check";
import { finishActivity } from "@/services/done/finishActivity";
import { changeSettings } from "@/services/records/data";
import { activity, at, dataWith, DAY, MINUTE } from "@/testing/records";
import { activityHistory } from "../activityHistory";
import { countingDay } from "../countingDay";
import { statsOf } from "../stats";
import { bestStreak, currentStreak } from "../streaks";
import { targetsOf } from "../targets";

const dateOf = (ms) => new Date(ms).toISOString().slice(0, 10);
const weekday = (day) => new Date(day).getUTCDay();
const activities = [activity("Run", { required: true, minPerWeek: 2 }), activity("Read", { minutes: 10 })];

test("for any period, week start, rest days and day's end, every figure matches a naive count", () => {
  setTimeZone("Europe/Berlin");
  const base = Date.parse("2027-04-10");
  const settings = fc.record({
    dayEndsAt: fc.nat(6),
    restWeekdays: fc.uniqueArray(fc.nat(6)),
    daysOff: fc.array(fc.nat(30).map((ago) => dateOf(base - ago * DAY))),
  });
  const dones = fc
    .constantFrom(12, 40, 150)
    .chain((days) => fc.array(fc.tuple(fc.nat(days * 1440), fc.nat(1)), { maxLength: 70, size: "max" }));

  const property = fc.property(
    settings,
    fc.noBias(dones),
    fc.nat(1440),
    fc.nat(6),
    fc.constantFrom("week", "month"),
    fc.nat(3),
    (edits, list, minute, weekStart, period, back) => {
      const now = base + minute * MINUTE;
      const naiveDay = (ms) =>
        dateOf(ms - (new Date(ms).getTimezoneOffset() + 60 * edits.dayEndsAt) * MINUTE);
      const done = list.map(([ago, which]) => ({
        ms: now - ago * MINUTE,
        day: naiveDay(now - ago * MINUTE),
        id: activities[which].id,
      }));
      const data = done.reduce(
        (current, { ms, id }) => finishActivity(current, { activityId: id }, at(ms)),
        changeSettings(dataWith({ activities }), edits),
      );
      const today = naiveDay(now);
      expect(countingDay(now, edits)).toBe(today);

      const calendar = Array.from({ length: 240 }, (_, index) =>
        dateOf(Date.parse(today) + (index - 200) * DAY),
      );
      const countOn = (days, id) =>
        done.filter((each) => days.includes(each.day) && (!id || each.id === id)).length;
      let [run, best] = [0, 0];
      for (const day of calendar.filter((each) => each <= today)) {
        if (countOn([day]) > 0) best = Math.max(best, ++run);
        else if (day !== today && !edits.daysOff.includes(day) && !edits.restWeekdays.includes(weekday(day)))
          run = 0;
      }
      expect([currentStreak, bestStreak].map((streak) => streak(data.completions, today, edits))).toEqual([
        run,
        best,
      ]);

      /** Today's first. */
      function periodsOf(kind) {
        const all = [[]];
        for (const day of calendar) {
          if (kind === "week" ? weekday(day) === weekStart : day.endsWith("-01")) all.unshift([]);
          all[0].push(day);
        }
        return all.filter(([first]) => first <= today);
      }
      const [days, before] = periodsOf(period).slice(back);
      const stats = statsOf(data, period, today, weekStart, back);
      expect([stats.first, stats.completions.length, stats.countBefore, stats.minutes]).toEqual([
        days[0],
        countOn(days),
        countOn(before),
        30 * countOn(days, "run") + 10 * countOn(days, "read"),
      ]);
      expect(stats.bars.map(({ count }) => count)).toEqual(days.map((day) => countOn([day])));
      for (const { id, name, minutes = 30 } of activities) {
        expect(stats.top.find((each) => each.activity.id === id)?.count ?? 0).toBe(countOn(days, id));
        expect(stats.time.parts.find((part) => part.name === name)?.minutes ?? 0).toBe(
          minutes * countOn(days, id),
        );
      }

      const weeks = periodsOf("week");
      const [target] = targetsOf(data, weeks[back][0]);
      expect([target.count, target.days.map(({ isDone }) => isDone)]).toEqual([
        countOn(weeks[back], "run"),
        weeks[back].map((day) => countOn([day], "run") > 0),
      ]);
      const met = weeks.map((week) => countOn(week, "run") >= 2);
      expect(activityHistory(data.completions, activities[0], today, weekStart)).toMatchObject({
        count: countOn(calendar, "run"),
        lastDone: calendar.findLast((day) => countOn([day], "run") > 0),
        weeksInARow: met.indexOf(false, 1) - 1 + met[0],
      });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 120, endOnFailure: true });
});
