import { BACKUP_KEYS, SCHEMA_VERSION } from "@/services/backup/format";
import { replaceWith } from "@/services/backup/restore";
import { type Data, DATA_KEYS } from "@/services/records/data";
import { upgrade } from "@/services/records/upgrade";
import { DAY_MINUTES } from "@/services/time/clockTime";
import { MINUTE_MS } from "@/services/time/days";
import type { Notices } from "@/services/utils/notices";
import { createSerialQueue } from "@/services/utils/serialQueue";
import { checkData } from "./checkData";
import type { Database } from "./database";
import { type KeptFile, type KeptFiles, ofKind, type SafetyCopy } from "./keptFiles";
import { parseStored } from "./pagedStore";
import { NewerFormatError } from "./store";

const REFRESH_DELAY_MS = 5000;
/** How long a user has to find that a copy holds more than the repair kept. */
const JUST_REPAIRED_DAYS = 7;

const isEmpty = (data: Data) => BACKUP_KEYS.every((key) => data[key].length === 0);

/** A backup that also holds what belongs to this device. Data that fails its check is never copied. */
async function copyText(data: Data): Promise<string> {
  await checkData(data, DATA_KEYS);
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...data });
}

export type SafetyCopies = ReturnType<typeof createSafetyCopies>;

/** Keeps copies of the open data outside the main store, one piece of work at a time. */
export function createSafetyCopies(
  keptFiles: KeptFiles,
  database: Database,
  notices: Notices,
  now: () => number,
) {
  const enqueue = createSerialQueue();
  let refreshFailedAt = -Infinity;

  // Either way round, so that a clock that was once far ahead does not stop the copies for good.
  const isWithinDays = (days: number, at: number) => Math.abs(now() - at) < days * DAY_MINUTES * MINUTE_MS;

  const isJustRepaired = (files: KeptFile[]) =>
    ofKind(files, "repair-report").some(({ at }) => isWithinDays(JUST_REPAIRED_DAYS, at));

  async function replaceCopy(kind: "daily" | "before-import", files: KeptFile[]) {
    const { status, data } = database.state.getState();
    if (status !== "ready" || isEmpty(data) || (isJustRepaired(files) && ofKind(files, kind).length > 0))
      return;
    await keptFiles.replace(kind, await copyText(data));
  }

  async function refresh() {
    const files = await keptFiles.list();
    if (!ofKind(files, "daily").some(({ at }) => isWithinDays(1, at))) await replaceCopy("daily", files);
  }

  /** Refreshes the daily copy when it is due, a little after the start or a change. Returns a function that stops. */
  function keepFresh() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function schedule() {
      timer ??= setTimeout(async () => {
        timer = undefined;
        if (isWithinDays(1, refreshFailedAt)) return;
        const isDone = await notices.attempt("Today's safety copy could not be made", () => enqueue(refresh));
        if (!isDone) refreshFailedAt = now();
      }, REFRESH_DELAY_MS);
    }
    schedule();
    const unsubscribe = database.state.subscribe(schedule);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }

  /** Copies the present data. Empty data is not copied, and just-repaired data replaces no copy. */
  const keepBeforeImport = () => enqueue(async () => replaceCopy("before-import", await keptFiles.list()));

  /** The data in a copy, checked and up to date. */
  async function read(copy: SafetyCopy): Promise<Data> {
    const { schemaVersion, ...stored } = parseStored(await keptFiles.read(copy.name), "the safety copy");
    if (schemaVersion > SCHEMA_VERSION) throw new NewerFormatError();
    const data = upgrade<Data>(stored, now());
    await checkData(data, DATA_KEYS);
    return data;
  }

  /** Puts a copy in place of the open data, which becomes a copy itself. Resolves to whether the result is saved. */
  const restore = (copy: SafetyCopy) =>
    enqueue(async () => {
      const { device, calendarExports, ...backup } = await read(copy);
      const { data } = database.state.getState();
      const outdated = isEmpty(data) ? [] : ofKind(await keptFiles.list(), "before-restore");
      if (!isEmpty(data)) await keptFiles.add("before-restore", await copyText(data));
      // An undo from before would apply to data that is no longer there.
      notices.dismiss();
      database.perform(replaceWith, backup);
      if (!(await database.flush())) return false;
      if (!isJustRepaired(await keptFiles.list())) await keptFiles.remove(outdated);
      return true;
    });

  /** Erases every kept file, and calls `eraseData` before any refresh can copy the data again. */
  const eraseBefore = (eraseData: () => void) =>
    enqueue(async () => {
      await keptFiles.clear();
      eraseData();
    });

  return { keepFresh, keepBeforeImport, read, restore, eraseBefore };
}
