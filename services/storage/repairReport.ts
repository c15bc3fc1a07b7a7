import { BACKUP_LISTS } from "@/services/backup/format";
import { type Data, LIST_KEYS } from "@/services/records/data";
import { counted, namesText } from "@/services/text/wording";
import { dayOf, formatDay } from "@/services/time/days";

export type ListKey = (typeof LIST_KEYS)[number];

/** One bad record, or a gap in a page. */
export interface Loss {
  collection: ListKey;
  /** Undefined if there is no telling. */
  count?: number;
  isExact: boolean;
  name?: string;
  /** Its own time, or those of the records on either side. */
  times: string[];
}

export interface Findings {
  kept: Pick<Data, ListKey>;
  losses: Loss[];
  rebuilt: Pick<Data, "plans" | "pools" | "categories">;
  settingsDamaged: boolean;
  deviceDamaged: boolean;
  unknownPages: number;
  indexDamaged: boolean;
}

const NOUNS = { ...BACKUP_LISTS, calendarExports: ["link to a calendar event", "links to calendar events"] };

const amount = (count: number, key: ListKey) =>
  `${count.toLocaleString("en")} ${NOUNS[key][count === 1 ? 0 : 1]}`;

function howMany(losses: Loss[]): string {
  if (losses.some(({ count }) => count === undefined)) return "some";
  const total = losses.reduce((sum, { count = 0 }) => sum + count, 0);
  if (losses.every(({ isExact }) => isExact)) return total.toLocaleString("en");
  return `about ${Number(total.toPrecision(2)).toLocaleString("en")}`;
}

/** " (Run, Read)", " from March 2026", or nothing. */
function which(losses: Loss[]): string {
  const named = losses.flatMap(({ name }) => (name ? { name } : []));
  if (named.length === losses.length) return ` (${namesText(named)})`;
  const times = losses.flatMap((loss) => loss.times).sort();
  if (times.length === 0) return "";
  const months = new Set([times[0]!, times.at(-1)!].map((time) => formatDay(dayOf(time), "MMMM YYYY")));
  return ` from ${[...months].join(" to ")}`;
}

/** What a repair did, in sentences for the user. What was lost comes first. */
export function repairReport({ kept, losses, rebuilt, unknownPages, ...findings }: Findings): string[] {
  const lostFrom = (key: ListKey) => losses.filter(({ collection }) => collection === key);
  const whole = LIST_KEYS.filter((key) => lostFrom(key).length === 0 && kept[key].length > 0);
  const renamed = [...rebuilt.pools, ...rebuilt.categories];
  return [
    ...LIST_KEYS.map((key) => {
      const lost = lostFrom(key);
      return (
        lost.length > 0 &&
        `Kept ${amount(kept[key].length, key)}; ${howMany(lost)}${which(lost)} could not be read.`
      );
    }),
    unknownPages > 0 && `${counted(unknownPages, "part")} of the data could not be read at all.`,
    findings.settingsDamaged && "Some settings could not be read, and were reset.",
    findings.deviceDamaged && "A running timer or a choice on the wheel could not be read, and was reset.",
    whole.length > 0 && `Kept ${whole.map((key) => amount(kept[key].length, key)).join(", ")}.`,
    rebuilt.plans.length > 0 &&
      `Rebuilt ${amount(rebuilt.plans.length, "plans")} around the blocks that were kept.`,
    renamed.length > 0 && `Activities that lost a pool or category are now in ${namesText(renamed)}.`,
    findings.indexDamaged &&
      "The index of the data could not be read in full. More may be missing, and something that you lately changed or deleted may be back as it was.",
  ].filter((sentence) => sentence !== false);
}
