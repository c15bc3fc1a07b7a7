import fc from "fast-check";
import { deleteActivity, updateActivities } from "@/services/activities/editActivities";
import { finishActivity } from "@/services/done/finishActivity";
import { applyDiff } from "@/services/records/applyDiff";
import { changeDevice } from "@/services/records/data";
import { uniqueNameError } from "@/services/records/names";
import { shorten } from "@/services/text/characters";
import { oddsByPool, onWheel } from "@/services/wheel/odds";
import { activity, at, dataWith, MONDAY, newId, pool, rules } from "@/testing/records";
import { addNamesToPool } from "../addNames";
import { changeMembership, createPool, deletePool } from "../editPools";
import { movePool } from "../order";

test.each([
  ["Study", "study "],
  ["Café", "CAFE\u0301"],
  ["Straße", "STRASSE"],
  ["Gym", "Ｇｙｍ"],
  ["Odd jobs", "odd  jobs"],
])("beside %j, the pool name %j is refused", (taken, name) => {
  expect(uniqueNameError("pool", [pool(taken)], name)).toBe(`there is already a pool named “${taken}”`);
  expect(uniqueNameError("pool", [pool(taken)], name, pool(taken).id)).toBeUndefined();
});

test("stored pools that differ only in their spaces stay apart", () => {
  const pools = [pool("Odd jobs"), pool("Odd  jobs", 1)];
  expect(deleteActivity(dataWith({ pools }), "run", at()).pools).toEqual(pools);
});

test("names are measured and cut in the characters that a reader counts", () => {
  expect(uniqueNameError("pool", [], "👨‍👩‍👧".repeat(60))).toBeUndefined();
  expect(uniqueNameError("pool", [], "x".repeat(61))).toBe("name must be at most 60 characters");
  expect(shorten("🇩🇪👍🏽👨‍👩‍👧🎸🎸", 4)).toBe("🇩🇪👍🏽👨‍👩‍👧…");
});

test("a name that cannot be seen is refused, and extra spaces do not make a new one", () => {
  expect(uniqueNameError("pool", [], "\u200B \u3164")).toBe("name can't be empty");
  const namesToAdd = { poolId: "evening", names: ["Walk the dog", "Walk  the\tdog"] };
  expect(addNamesToPool(dataWith({ activities: [] }), namesToAdd, at()).activities).toMatchObject([
    { name: "Walk the dog" },
  ]);
});

test("a stored name with extra spaces is found when it is typed again", () => {
  const data = dataWith({ activities: [activity("Walk  the dog")] });
  expect(addNamesToPool(data, { poolId: "evening", names: ["Walk  the dog"] }, at())).toBe(data);
});

test("added names get colours unlike their neighbours', around the whole wheel", () => {
  const names = Array.from({ length: 37 }, (_, index) => `Task ${index}`);
  const { activities } = addNamesToPool(dataWith({ activities: [] }), { poolId: "evening", names }, at());
  expect(activities).toHaveLength(37);
  activities.forEach(({ color }, index) => expect(color).not.toBe(activities.at(index - 1).color));
});

test("no sequence of changes and undos loses a record, keeps a dead pool, or spins outside a pool", () => {
  const idAt = (list, index) => list[index % list.length]?.id;
  const changes = {
    create: (data) => createPool(data, { id: newId(), name: newId() }),
    fill: (data, a) =>
      data.pools.length
        ? addNamesToPool(data, { poolId: idAt(data.pools, a), names: [newId(), "run"] }, at())
        : data,
    drop: (data, a, b) =>
      deletePool(
        data,
        { poolId: idAt(data.pools, a), moveToPoolId: b % 2 ? idAt(data.pools, b) : undefined },
        at(),
      ),
    reorder: (data, a, b) => movePool(data, { poolId: idAt(data.pools, a), to: b }),
    choose: (data, a) => changeDevice(data, { poolId: idAt(data.pools, a) }),
    move: (data, a, b) =>
      changeMembership(
        data,
        { ids: [idAt(data.activities, a)], leave: idAt(data.pools, a), join: idAt(data.pools, b) },
        at(),
      ),
    archive: (data, a, b) =>
      updateActivities(data, { ids: [idAt(data.activities, a)], edits: { archived: b > 4 } }, at()),
    done: (data, a) =>
      finishActivity(data, { activityId: idAt(data.activities, a) ?? "gone", source: "manual" }, at()),
    remove: (data, a) => deleteActivity(data, idAt(data.activities, a), at()),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(changes), "undo", "undo"), fc.nat(9), fc.nat(9));
  const idsIn = (data) => [...data.activities, ...data.completions].map(({ id }) => id);
  const lacking = (data, other) => idsIn(other).filter((id) => !idsIn(data).includes(id));

  const property = fc.property(fc.array(step, { minLength: 10, maxLength: 40 }), (steps) => {
    let data = dataWith({ pools: [pool("Evening"), pool("Study", 1)], ruleSets: [rules()] });
    const history = [];
    for (const [name, a, b] of steps) {
      const before = data;
      if (name === "undo") {
        const [[from, to] = [data, data]] = history.splice(-1 - (a % 3), 1);
        data = applyDiff(to, from, data);
        expect(lacking(from, to)).toEqual(expect.arrayContaining(lacking(data, before)));
        expect(idsIn(data)).toEqual(expect.arrayContaining(lacking(to, from)));
      } else {
        data = changes[name](data, a, b);
        history.push([before, data]);
        expect(lacking(data, before)).toEqual(
          name === "remove" && before.activities.length ? [idAt(before.activities, a)] : [],
        );
      }
      const used = [...data.activities, ...data.ruleSets]
        .flatMap(({ poolIds }) => poolIds)
        .concat(data.device.poolId ?? []);
      expect(data.pools.map(({ id }) => id)).toEqual(expect.arrayContaining(used));
      for (const [poolId, odds] of oddsByPool(data, MONDAY)) {
        const members = data.activities.filter(
          ({ poolIds, archived }) => poolIds.includes(poolId) && !archived,
        );
        expect(onWheel(odds).map(({ activity }) => activity)).toEqual(members);
      }
    }
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});

test("a second pool goes on with colours that the first has not used", () => {
  const typedInto = (data, poolId, names) => addNamesToPool(data, { poolId, names }, at());
  const first = typedInto(
    dataWith({ pools: [pool("Evening"), pool("Work", 1)], activities: [] }),
    "evening",
    ["A", "B"],
  );
  const { activities } = typedInto(first, "work", ["C", "D"]);
  expect(new Set(activities.map(({ color }) => color)).size).toBe(4);
});
