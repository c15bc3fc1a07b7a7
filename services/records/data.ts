import type { z } from "zod/mini";
import type { Random } from "@/services/utils/random";
import type { DeviceState } from "./device";
import type { Completion } from "./history";
import type { listSchemas } from "./listSchemas";
import type { BlockMinutes, RuleSet } from "./ruleSet";
import type { Settings } from "./settings";

type ListKey = keyof typeof listSchemas;
type Lists = { [K in ListKey]: readonly z.infer<(typeof listSchemas)[K]>[] };

/** Everything the app keeps. It is never mutated: an unchanged list or record keeps its identity. */
export type Data = Omit<Lists, "completions"> & {
  completions: readonly Completion[];
  settings: Settings;
  device: DeviceState;
};

export interface ChangeContext {
  now: number;
  random: Random;
  newId: () => string;
}

/** Every edit is one of these pure functions. */
export type Change<Input> = (data: Data, input: Input, context: ChangeContext) => Data;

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

export const DATA_KEYS = Object.keys(emptyData("UTC")) as (keyof Data)[];
export const LIST_KEYS = DATA_KEYS.filter((key) => key !== "settings" && key !== "device");

/** The first rule set is the current one. There is none until Auto-Week is set up. */
export const currentRules = ({ ruleSets }: Pick<Data, "ruleSets">): RuleSet | undefined => ruleSets[0];

/** The length of a block under these rules, or without any. */
export const blockMinutesOf = (rules?: RuleSet): BlockMinutes => rules?.blockMinutes ?? 30;

export const currentBlockMinutes = (data: Pick<Data, "ruleSets">) => blockMinutesOf(currentRules(data));

export const changeSettings: Change<Partial<Settings>> = (data, edits) => ({
  ...data,
  settings: { ...data.settings, ...edits },
});

export const changeDevice = (data: Data, edits: Partial<DeviceState>): Data => ({
  ...data,
  device: { ...data.device, ...edits },
});

export const dropTimer = (data: Data): Data => changeDevice(data, { timer: undefined });
