import type { Data } from "@/services/records/data";
import { nameError } from "@/services/records/names";
import { namesText } from "@/services/text/wording";
import { previewAddedNames } from "./addNames";
import type { Entry } from "./typedLine";

/** Why one entry cannot go into a pool, or with which other pools it would be shared. */
export function checkEntry(
  { activities, pools }: Pick<Data, "activities" | "pools">,
  poolId: string,
  entry: Entry,
): { error?: string; sharing?: string } {
  const { present, joining } = previewAddedNames(activities, { poolId, names: [entry] });
  if (present[0]) return { error: `“${present[0].activity.name}” is in this pool already` };
  const namesake = joining[0]?.activity;
  if (!namesake) return { error: nameError(entry.name) };
  const homes = pools.filter(({ id }) => namesake.poolIds.includes(id));
  if (homes.length === 0 || namesake.poolIds.includes(poolId)) return {};
  return {
    sharing: `“${namesake.name}” is in ${namesText(homes)} too. They will share one length and limit.`,
  };
}
