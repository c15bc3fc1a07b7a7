import { type Data, emptyData, LIST_KEYS } from "@/services/records/data";
import { enforceInvariants } from "@/services/records/invariants";
import { upgrade } from "@/services/records/upgrade";
import { without } from "@/services/utils/lists";
import { yieldToUi } from "@/services/utils/yieldToUi";
import { schemaOf } from "./checkData";
import { readPages } from "./rawData";
import { rebuildOwners } from "./rebuildOwners";
import { type ListKey, type Loss, repairReport } from "./repairReport";
import { type Fields, isFields } from "./salvage";
import { type Found, sortRecords } from "./sortRecords";

export { isRawData } from "./rawData";

const RECORDS_PER_BATCH = 4000;

/** The order in which plans, blocks and spins go through their states. */
const STAGES: unknown[] = ["draft", "accepted", "archived", "planned", "skipped", "started", "done"];
const stageOf = ({ status, outcome }: Fields) => STAGES.indexOf(status ?? outcome);

type Version = { fields: Fields; isLoose: boolean };

/** Pages carry no date, so which of two versions of a record is the later must be told from the record. */
function isLater(version: Version, than: Version): boolean {
  if (version.isLoose !== than.isLoose) return than.isLoose;
  const [a, b] = [version.fields, than.fields];
  return String(a.updatedAt) > String(b.updatedAt) || stageOf(a) > stageOf(b);
}

function timeOf({ completedAt, at, start, createdAt }: Fields = {}): string | undefined {
  const time = completedAt ?? at ?? start ?? createdAt;
  return typeof time === "string" && /^\d{4}-/.test(time) && Date.parse(time) ? time : undefined;
}

function inTimeOrder(records: Fields[]): Fields[] {
  const timed = records.map((record) => ({ record, ms: Date.parse(timeOf(record) ?? "") || 0 }));
  return timed.sort((a, b) => a.ms - b.ms).map(({ record }) => record);
}

function lossAt(found: Found[], place: number, collection: ListKey): Loss {
  const { fields, count } = found[place]!;
  const witnesses = timeOf(fields) ? [place] : [place - 1, place + 1];
  return {
    collection,
    count: fields ? 1 : count,
    isExact: !!fields,
    name: typeof fields?.name === "string" ? fields.name.trim() : undefined,
    times: witnesses.flatMap((at) => timeOf(found[at]?.fields) ?? []),
  };
}

/** Keeps the latest version of each record that passes its check. */
async function repairList(key: ListKey, found: Found[], now: number) {
  const kept = new Map<unknown, Version>();
  const losses: Loss[] = [];
  for (const [place, { fields, isLoose }] of found.entries()) {
    const checked = fields && schemaOf(key).safeParse(upgrade({ [key]: [fields] }, now)[key]![0]).data;
    if (checked) {
      const version: Version = { fields: checked, isLoose };
      const rival = kept.get(version.fields.id);
      if (!rival || isLater(version, rival)) kept.set(version.fields.id, version);
    } else {
      losses.push(lossAt(found, place, key));
    }
    if ((place + 1) % RECORDS_PER_BATCH === 0) await yieldToUi();
  }
  const records = [...kept.values()].map(({ fields }) => fields);
  return { key, records: found.some(({ isLoose }) => isLoose) ? inTimeOrder(records) : records, losses };
}

/** Keeps each field that passes its check, and takes the others from `fallback`. */
function repairDocument<K extends "settings" | "device">(
  key: K,
  found: Found[],
  fallback: Data[K],
  now: number,
) {
  const schema = schemaOf(key);
  const readable = found.filter(({ fields }) => fields);
  const { fields } = readable.find(({ isLoose }) => !isLoose) ?? readable[0] ?? {};
  if (!fields) return { value: fallback, isDamaged: found.length > 0 };
  const stored = upgrade({ [key]: fields }, now)[key]!;
  const sound = Object.entries(stored).filter(
    ([name, value]) => schema.safeParse({ ...fallback, [name]: value }).success,
  );
  return {
    value: schema.parse({ ...fallback, ...Object.fromEntries(sound) }) as Data[K],
    isDamaged: !schema.safeParse(stored).success,
  };
}

/** Makes sound data of every record in the raw data that can be read. `report` tells the user what was lost. */
export async function repairRawData(
  parsedJson: unknown,
  now: number,
): Promise<{ data: Data; report: string[] }> {
  const { pages, hasIndex } = readPages(isFields(parsedJson) ? parsedJson : {});
  const { collections, ...doubts } = sortRecords(pages, hasIndex);
  const foundIn = (key: keyof Data) => collections.get(key) ?? [];

  const lists = await Promise.all(LIST_KEYS.map((key) => repairList(key, foundIn(key), now)));
  if (lists.every(({ records }) => records.length === 0))
    throw new Error("The raw data holds nothing of use: no record in it can be read.");

  const blank = emptyData("UTC");
  // Damage must not take back an opt-out.
  const settings = repairDocument(
    "settings",
    foundIn("settings"),
    { ...blank.settings, analyticsOn: false },
    now,
  );
  const device = repairDocument("device", foundIn("device"), blank.device, now);
  const kept: Data = {
    ...blank,
    ...Object.fromEntries(lists.map(({ key, records }) => [key, records])),
    settings: settings.value,
    device: device.value,
  };

  const rebuilt = rebuildOwners(kept);
  // A loose page can bring back a draft that a later one replaced.
  const draft = kept.plans.filter(({ status }) => status === "draft").at(-1);
  const data = enforceInvariants({
    ...kept,
    plans: [...without(kept.plans, (plan) => plan.status === "draft" && plan !== draft), ...rebuilt.plans],
    pools: [...kept.pools, ...rebuilt.pools],
    categories: [...kept.categories, ...rebuilt.categories],
  });
  const report = repairReport({
    ...doubts,
    kept,
    rebuilt,
    losses: lists.flatMap(({ losses }) => losses),
    settingsDamaged: settings.isDamaged,
    deviceDamaged: device.isDamaged,
  });
  return { data, report };
}
