import type { StoreApi } from "zustand/vanilla";
import type { DeviceCalendar } from "@/services/calendar/deviceCalendar";
import type { CopyStore } from "@/services/storage/keptFiles";
import type { Store } from "@/services/storage/store";
import type { Random } from "@/services/utils/random";
import type { Analytics } from "./analytics";

export interface Conventions {
  timeZone: string;
  uses24Hours: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Clock {
  now(): number;
  conventions(): Conventions;
}

export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export interface Files {
  /** Opens the share sheet on a phone, and downloads in a browser. */
  share(file: { name: string; type: "json" | "ics"; text: string }): Promise<void>;
  /** Nothing if the user cancels. */
  pick(): Promise<PickedFile | undefined>;
  /** Removes the copies that sharing and picking left in the cache. */
  clearCache(): Promise<void>;
}

export type Haptic = "tap" | "tick" | "detent" | "success";
export type Sound = "ratchet" | "tick" | "bell" | "fanfare" | "longFanfare";

export interface Feedback {
  vibrate(haptic: Haptic): Promise<void>;
  play(sound: Sound): Promise<void>;
}

export interface BrowserStorage {
  state: StoreApi<{ refusedApp?: boolean; refusedData?: boolean }>;
  /** For offline use. */
  keepApp(): Promise<void>;
  /** Even when the disk runs short. */
  keepData(): Promise<void>;
}

/** Everything outside the app. The root receives it, so tests pass stand-ins. */
export interface DeviceServices {
  store: Store;
  copyStore: CopyStore;
  /** A browser has none. */
  calendar?: DeviceCalendar;
  /** A phone has none. */
  browserStorage?: BrowserStorage;
  files: Files;
  clock: Clock;
  feedback: Feedback;
  analytics: Analytics;
  random: Random;
  newId(): string;
  /** Starts the app again in a new JavaScript runtime. */
  reloadApp(): Promise<void>;
}
