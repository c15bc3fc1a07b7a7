import fc from "fast-check";
import fs from "node:fs";
import { deleteCategory, saveCategory } from "@/services/activities/categories";
import { deleteActivity, updateActivities } from "@/services/activities/editActivities";
import { deleteCompletion, setBlockStatus } from "@/services/done/editCompletions";
import { finishActivity } from "@/services/done/finishActivity";
import { mergeWith } from "@/services/merge/merge";
import { acceptDraft } from "@/services/planner/accept";
import { generateDraft } from "@/services/planner/generate";
import { saveRules } from "@/services/planner/rules";
import { swapBlock } from "@/services/planner/swap";
import { addNamesToPool } from "@/services/pools/addNames";
import { createPool, deletePool } from "@/services/pools/editPools";
import { applyDiff } from "@/services/records/applyDiff";
import { changeSettings, emptyData } from "@/services/records/data";
import { loadTemplate, saveTemplate } from "@/services/templates/templates";
import { firstDayOfWeek } from "@/services/time/days";
import { recordSpin } from "@/services/wheel/spinEvents";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, at, fileOf, newId, NOW, plain, rules } from "@/testing/records";
import { backupText } from "../format";
import { readBackup } from "../readBackup";
import { eraseAll, replaceWith } from "../restore";

const textOf = (path) => fs.readFileSync(`testing/files/${path}`, "utf8");
const read = (content) => readBackup(fileOf(content));
const exported = (data) => JSON.parse(backupText(data, NOW));

test("unknown keys and dead references are dropped, and the device keeps its own settings", async () => {
  const file = exported(
    changeSettings(fiveBlockWeek(), { calendarId: "7", timezone: "Asia/Tokyo", soundOn: false }),
  );
  Object.assign(file, {
    pools: [],
    extra: 1,
    activities: [activity("Run", { categoryId: "gone", mood: "fine" })],
  });
  const data = replaceWith(changeSettings(emptyData("UTC"), { analyticsOn: false }), await read(file));
  expect(plain(data.activities)).toEqual([activity("Run", { poolIds: [] })]);
  expect(data.ruleSets[0].poolIds).toEqual([]);
  expect(plain([data.plans, data.blocks])).toEqual([file.plans, file.blocks]);
  expect(data.settings).toMatchObject({
    calendarId: undefined,
    timezone: "UTC",
    analyticsOn: false,
    soundOn: false,
  });
});

test("any state reached by use survives export, delete all and import", () => {
  const pick = (list, n) => list[n % list.length];
  const idIn = (list, n) => pick(list, n)?.id ?? "gone";
  const uses = [
    (data) => createPool(data, { id: newId(), name: newId() }),
    (data, n, c) =>
      data.pools.length
        ? addNamesToPool(data, { poolId: idIn(data.pools, n), names: [` "${n}"\\ 🎸 `, "قراءة"] }, c)
        : data,
    (data, n, c) => deletePool(data, { poolId: idIn(data.pools, n) }, c),
    (data, n) =>
      n % 3
        ? saveCategory(data, { id: newId(), name: newId(), color: "#E2604B" })
        : deleteCategory(data, idIn(data.categories, n)),
    (data, n, c) =>
      updateActivities(
        data,
        {
          ids: [idIn(data.activities, n)],
          edits: {
            categoryId: pick(data.categories, n)?.id,
            required: true,
            minPerWeek: n % 15,
            durationBlocks: 1 + (n % 16),
          },
        },
        c,
      ),
    (data, n, c) => deleteActivity(data, idIn(data.activities, n), c),
    (data, n, c) =>
      saveRules(
        data,
        {
          rules: rules({ blockMinutes: n % 2 ? 15 : 30, weekStart: n % 7, poolIds: [idIn(data.pools, n)] }),
          keepMinutes: n > 9,
        },
        c,
      ),
    (data, n, c) => generateDraft(data, firstDayOfWeek("2027-01-08", data.ruleSets[0].weekStart), c),
    (data, n, c) => acceptDraft(data, undefined, c),
    (data, n, c) =>
      setBlockStatus(data, { id: idIn(data.blocks, n), status: pick(["done", "skipped", "planned"], n) }, c),
    (data, n, c) => swapBlock(data, { blockId: idIn(data.blocks, n) }, c),
    (data, n, c) =>
      recordSpin(data, { id: newId(), poolId: idIn(data.pools, n), activityId: idIn(data.activities, n) }, c),
    (data, n, c) =>
      finishActivity(data, { activityId: idIn(data.activities, n), spinId: pick(data.spinEvents, n)?.id }, c),
    (data, n, c) => deleteCompletion(data, idIn(data.completions, n), c),
    (data, n, c) =>
      saveTemplate(data, { name: newId(), activityIds: data.activities.map(({ id }) => id) }, c),
    (data, n, c) =>
      data.templates.length
        ? loadTemplate(
            data,
            { template: pick(data.templates, n), poolId: idIn(data.pools, n), applyRules: n > 9 },
            c,
          )
        : data,
    (data, n) => changeSettings(data, { analyticsOn: n > 9, wheelWeighting: pick(["equal", "weighted"], n) }),
  ];
  const step = fc.tuple(fc.nat(uses.length + 1), fc.nat(20));
  const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 60 }), async (steps) => {
    const states = [fiveBlockWeek()];
    for (const [use, n] of steps) {
      const [current, last = current, earlier = last] = [...states].reverse();
      states.push(
        uses[use]?.(current, n, at(NOW + states.length * 1000, n)) ?? applyDiff(last, earlier, current),
      );
    }
    const data = states.at(-1);
    const backup = await read(backupText(data, NOW));
    expect(exported(replaceWith(eraseAll(data), backup))).toEqual(exported(data));
    expect(exported(mergeWith(data, backup))).toEqual(exported(data));
    const merged = mergeWith(states[5], backup);
    expect(exported(mergeWith(merged, backup))).toEqual(exported(merged));
  });
  return fc.assert(property, { seed: 1, numRuns: 150 });
});

test("a version 1 backup opens whole", async () => {
  const { exportedAt, settings, ...file } = JSON.parse(textOf("released/backup-v1.json"));
  const { calendarId, timezone, ...taken } = settings;
  expect(
    exported(replaceWith(emptyData("UTC"), await read(textOf("released/backup-v1.json")))),
  ).toMatchObject({ ...file, settings: taken });
});
