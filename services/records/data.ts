import type { z } from "zod/mini";
import type { Random } from "@/services/random/chance";
import { activitySchema, categorySchema, poolSchema } from "./activity";
import { calendarExportSchema } from "./calendarExport";
import type { DeviceState } from "./device";
import { completionSchema, spinEventSchema } from "./history";
import { blockSchema, planSchema } from "./plan";
import { ruleSetSchema } from "./ruleSet";
import type { Settings } from "./settings";
import { templateSchema } from "./template";

/** The schema of one record in each list. */
export const listSchemas = {
  activities: activitySchema,
  categories: categorySchema,
  pools: poolSchema,
  ruleSets: ruleSetSchema,
  templates: templateSchema,
  plans: planSchema,
  blocks: blockSchema,
  completions: completionSchema,
  spinEvents: spinEventSchema,
  calendarExports: calendarExportSchema,
};

export type ListKey = keyof typeof listSchemas;
type Lists = { [K in ListKey]: readonly z.infer<(typeof listSchemas)[K]>[] };

/** Everything the app keeps. It is never mutated: an unchanged list or record keeps its identity. */
export type Data = Lists & { settings: Settings; device: DeviceState };

export const LIST_KEYS = Object.keys(listSchemas) as ListKey[];
export const DATA_KEYS: (keyof Data)[] = [...LIST_KEYS, "settings", "device"];

export interface Circumstances {
  now: number;
  random: Random;
  newId: () => string;
}

/** Every edit is one of these pure functions. */
export type Change<Input> = (data: Data, input: Input, circumstances: Circumstances) => Data;

export const emptyData = (timezone: string): Data => ({
  activities: [],
  categories: [],
  pools: [],
  ruleSets: [],
  templates: [],
  plans: [],
  blocks: [],
  completions: [],
  spinEvents: [],
  calendarExports: [],
  settings: {
    soundOn: true,
    hapticsOn: true,
    analyticsOn: true,
    wheelWeighting: "weighted",
    excludeDoneToday: false,
    timezone,
  },
  device: {},
});

/** The first rule set is the current one, and sets the length of a block. */
export const currentBlockMinutes = (data: Pick<Data, "ruleSets">) => data.ruleSets[0]?.blockMinutes ?? 30;

export const changeSettings: Change<Partial<Settings>> = (data, edits) => ({
  ...data,
  settings: { ...data.settings, ...edits },
});

export const changeDevice = (data: Data, edits: Partial<DeviceState>): Data => ({
  ...data,
  device: { ...data.device, ...edits },
});
