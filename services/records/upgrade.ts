import { dayOf } from "@/services/time/days";
import { editEach } from "@/services/utils/lists";
import type { Data } from "./data";
import type { DeviceState } from "./device";
import type { Completion } from "./history";

/** A timer has a day since 1.1. One of 1.0.0 has no first start either, and is taken to have run without a pause. */
function upgradeTimer(device: DeviceState, now: number): DeviceState {
  const { timer } = device;
  if (!timer || timer.day) return device;
  const unpaused = new Date((timer.runningSince ? Date.parse(timer.runningSince) : now) - timer.bankedMs);
  const { startedAt = unpaused.toJSON() } = timer;
  return { ...device, timer: { ...timer, startedAt, day: dayOf(timer.runningSince ?? startedAt) } };
}

/** Before 1.1, the time available never ended. It now lasts for the day of the upgrade. */
function upgradeFilter(device: DeviceState & { minutesAvailable?: number }, now: number): DeviceState {
  const { minutesAvailable: minutes, ...rest } = device;
  return minutes ? { ...rest, wheelFilter: { day: dayOf(now), minutes, tags: [] } } : device;
}

/** Before 1.1, a completion counted for the local day of its instant. */
const withDay = (completion: Completion): Completion =>
  completion.day ? completion : { ...completion, day: dayOf(completion.completedAt) };

/**
 * Brings what an earlier release stored or exported up to date; code past this step knows only today's shape.
 * What is up to date keeps its identity. Stored data is checked afterwards, so a damaged record must pass through.
 */
export function upgrade<T extends Partial<Data>>(data: T, now: number): T {
  const device = data.device && upgradeFilter(upgradeTimer(data.device, now), now);
  const completions = data.completions && editEach(data.completions, withDay);
  if (device === data.device && completions === data.completions) return data;
  return { ...data, ...(device && { device }), ...(completions && { completions }) };
}
