// The ways into features that blind touches seldom reach. Each starts from whatever state the walk is in.
// `effect` finds what the last step changed in the stored data, and `promise` checks that change.
import { expect } from "@playwright/test";
import { makeBackup } from "../../testing/makeBackup.mjs";
import { damageStorage } from "../damageStorage.mjs";
import { blocksOf, blocksToCome, find, overlap } from "./invariants.mjs";
import { MEETINGS } from "./startingData.mjs";
import { ifThere, inSheet, sees, tab, tap, type, wait } from "./steps.mjs";
import { storedData } from "./storedData.mjs";

const added = (list) => (before, after) => after[list].find(({ id }) => !find(before[list], id));

const edited = (list, field) => (before, after) =>
  after[list].find((record) => (find(before[list], record.id) ?? record)[field] !== record[field]);

const changed = (read) => (before, after) =>
  JSON.stringify(read(before)) !== JSON.stringify(read(after)) && read(after);

const addDays = (day, count) => new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10);

/** `N` becomes a number that no name has yet. */
const typeNew = (name, text, options) => (walker) =>
  type(name, text.replaceAll("N", `n${walker.trail.length}`), options)(walker);

const pickOtherPhonesBackup = ({ app, trail }) =>
  app.pickFile(makeBackup({ activities: 5, weeks: 1, seed: 100 + trail.length }));

function waitForNextBlock(walker) {
  const starts = blocksToCome(walker.data, walker.now).map(({ from }) => from);
  return starts.length > 0 && walker.moveClockTo(Math.min(...starts));
}

const keepClear = (walker) => walker.data.device.keepClear || tap(/^Keep clear of my calendar/)(walker);

const BREAKABLE = ["completions", "spinEvents", "plans", "blocks"];

/** The walker cannot look at damaged data, so all of it is one step. */
async function damageAndRepair(walker) {
  const { app, data } = walker;
  const cutShort = walker.pick(BREAKABLE.filter((list) => data[list].length > 0));
  if (!cutShort) return false;
  await app.page.evaluate(damageStorage, { cutShort });
  await app.page.reload();
  await app.press("Repair", "OK");
  const { completions } = await storedData(app.page);
  for (const { id, planBlockId } of data.completions)
    if (!find(completions, id)) walker.unlinkedIds.add(planBlockId);
  await walker.fillCalendar();
  // While the original is kept, no safety copy is replaced.
  await app.press("Remove", "Remove the original");
}

const spin = [tab("Spin"), ifThere("Clear filter"), /^Evening/, "Pull the lever"];
const openPool = [tab("Activities"), "Pools", /can spin/];
const openPlan = [tab("Week"), ifThere("Show the whole week"), ifThere("Generate"), ifThere("Accept")];
const merge = [tab("Settings"), pickOtherPhonesBackup, "Merge"];

export const journeys = {
  filter: {
    steps: [tab("Spin"), ifThere("Clear filter"), /^Evening/, /^Wheel filter/, type("Minutes I have", "40")],
    effect: changed(({ device }) => device.wheelFilter),
    promise: (filter, { walker }) => expect(filter).toMatchObject({ minutes: 40, day: walker.today() }),
  },
  "not today": {
    steps: [...spin, sees("The wheel says"), "Not today"],
    effect: changed(({ device }) => device.sittingOut),
    promise({ day, activityIds }, { before, walker }) {
      expect(day).toBe(walker.today());
      expect(activityIds).toContain(before.spinEvents.at(-1).activityId);
    },
  },
  timer: {
    steps: [
      ifThere(/^Focus timer/, "Stop for now", "Don't record"),
      ...spin,
      "Start",
      ifThere("Discard it and start"),
      wait(12),
      "Pause",
      wait(600),
      "Done",
    ],
    effect: added("completions"),
    promise(completion, { before, after }) {
      const { activityId, day, bankedMs } = before.device.timer;
      expect(completion).toMatchObject({ activityId, day, minutes: Math.round(bankedMs / 60_000) });
      expect(completion.minutes).toBeGreaterThanOrEqual(12);
      expect(after.device.timer).toBeUndefined();
    },
  },
  "now ticket": {
    steps: [
      ...openPlan,
      ifThere(/^Focus timer/, "Stop for now", "Don't record"),
      waitForNextBlock,
      tab("Spin"),
      tap("Done", { within: '[data-testid="now-ticket"]' }),
    ],
    effect: added("completions"),
    promise: ({ planBlockId }, { after, walker }) =>
      expect(Date.parse(find(after.blocks, planBlockId).start)).toBe(walker.now),
  },
  "quick add": {
    steps: [...openPool, typeNew("Quick add", "Errand N 10 min due tomorrow #town")],
    effect: added("activities"),
    promise: (activity) =>
      expect(activity).toMatchObject({ minutes: 10, once: true, dueDay: expect.any(String), tags: ["town"] }),
  },
  paste: {
    steps: [
      ...openPool,
      "Paste a list",
      typeNew("One activity a line", "# Home\n- [x] Rent N\n- [ ] **Mop** N\n- Dust N 5 min", {
        enter: false,
      }),
      "Add 2 activities",
    ],
    effect: added("activities"),
    promise: (_, { before, after }) => expect(after.activities).toHaveLength(before.activities.length + 2),
  },
  "one-off": {
    steps: [
      tab("Activities"),
      type("Search activities", "parcel"),
      "Options for Post the parcel",
      "Mark done",
    ],
    effect: added("completions"),
    promise({ activityId }, { before, after }) {
      // A search also finds one that is archived already.
      const { once, archived } = find(before.activities, activityId);
      expect(find(after.activities, activityId).archived).toBe(archived || !!once);
    },
  },
  selection: {
    steps: [...openPool, "Select", "All", "How often", inSheet(/^(Once|Every few days)$/), "Save"],
    effect: edited("activities", "updatedAt"),
    promise: ({ once, everyDays }) => expect([once, everyDays].filter(Boolean)).toHaveLength(1),
  },
  "busy times": {
    steps: [tab("Week"), "Rules", keepClear, "Generate"],
    effect: added("plans"),
    promise(_, { after }) {
      const counted = after.device.ignoredCalendarIds?.length ? [] : MEETINGS;
      const busy = counted.map(({ startDate, endDate }) => ({
        from: Date.parse(startDate),
        to: Date.parse(endDate),
      }));
      expect(
        blocksOf(after, "draft").filter(
          (block) => !block.pinned && busy.some((meeting) => overlap(block, meeting)),
        ),
      ).toEqual([]);
    },
  },
  pin: {
    steps: [...openPlan, /planned$/, "Pin", ifThere("Close"), "Regenerate", inSheet("Regenerate"), "Accept"],
    effect: edited("blocks", "planId"),
    promise(_, { before, after, walker }) {
      const pins = (data) =>
        blocksToCome(data, walker.now).flatMap(({ id, start, pinned }) => (pinned ? `${start} ${id}` : []));
      expect(pins(after)).toEqual(expect.arrayContaining(pins(before)));
    },
  },
  "missed block": {
    steps: [
      ...openPlan,
      waitForNextBlock,
      wait(90),
      tab("Spin"),
      tab("Week"),
      /planned$/,
      "Remove",
      /missed$/,
      "Move to the next free slot",
    ],
    effect: edited("blocks", "start"),
    promise({ start, pinned }, { walker }) {
      expect(Date.parse(start)).toBeGreaterThanOrEqual(walker.now);
      expect(pinned).toBe(true);
    },
  },
  "day off": {
    steps: [...openPlan, /^(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d/, "Take the day off"],
    effect: (before, after) => after.settings.daysOff?.find((day) => !before.settings.daysOff?.includes(day)),
    promise: (day, { after, walker }) =>
      expect(
        blocksOf(after, "accepted").filter(
          ({ status, from }) => status === "planned" && walker.dayOf(from) === day,
        ),
      ).toEqual([]),
  },
  "log a Done": {
    steps: [
      tab("Stats"),
      "Log a Done",
      inSheet(/^(Guitar|Read|Cook|Run)/),
      "Yesterday",
      type("Minutes", "25"),
    ],
    effect: added("completions"),
    promise: (completion, { walker }) =>
      expect(completion).toMatchObject({ day: addDays(walker.today(), -1), minutes: 25 }),
  },
  "edit a Done": {
    steps: [tab("Stats"), "All", /\d{4}.* · (Spin|Plan|Manual)/, inSheet(/^(Yesterday|Today)$/), "Save"],
    effect: edited("completions", "day"),
    promise({ id, completedAt }, { before, after }) {
      expect(completedAt).toBe(find(before.completions, id).completedAt);
      expect(after.completions).toHaveLength(before.completions.length);
    },
  },
  "Stats periods": {
    steps: [tab("Stats"), "Month", "Previous period", "Next period", sees(/the month before/)],
  },
  "history page": {
    steps: [tab("Stats"), "All", /\d{4}.* · (Spin|Plan|Manual)/, "See its history", "Previous month"],
  },
  merge: {
    steps: merge,
    effect: added("completions"),
    promise: (_, { before, after }) =>
      expect(before.completions.filter(({ id, day }) => find(after.completions, id)?.day !== day)).toEqual(
        [],
      ),
  },
  "safety copy": {
    steps: [
      ...merge,
      sees("Backup imported"),
      ifThere(/^(OK|Close)$/),
      /before.*(import|Replace|Merge)/i,
      inSheet("Restore"),
    ],
    effect: (before, after) => added("completions")(after, before),
    promise: (_, { before, after }) => expect(added("completions")(before, after)).toBeUndefined(),
  },
  repair: {
    steps: [tab("Settings"), damageAndRepair],
    effect: (before, after) => BREAKABLE.some((list) => changed((data) => data[list])(before, after)),
    promise(_, { before, after }) {
      expect([after.activities, after.pools]).toEqual([before.activities, before.pools]);
      expect(after.completions.filter(({ id, day }) => find(before.completions, id)?.day !== day)).toEqual(
        [],
      );
      expect(BREAKABLE.filter((list) => after[list].length < before[list].length).length).toBeLessThan(2);
    },
  },
};
