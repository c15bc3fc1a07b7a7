import { caseFolded } from "@/services/text/matching";
import { editEach, without } from "@/services/utils/lists";
import { changeDevice, type Data, dropTimer } from "./data";
import { mapRulePools } from "./ruleSet";

/** Maps each id to that of the first record with the same name. */
export function canonicalIds(records: readonly { id: string; name: string }[]): Map<string, string> {
  const firstOfName = new Map<string, string>();
  return new Map(
    records.map(({ id, name }) => {
      // Not nameKey: stored names may differ in their spaces alone, and those stay apart.
      const key = caseFolded(name);
      const canonical = firstOfName.get(key) ?? id;
      firstOfName.set(key, canonical);
      return [id, canonical];
    }),
  );
}

function resolveMemberships(data: Data): Data {
  const pools = canonicalIds(data.pools);
  const categories = canonicalIds(data.categories);

  function withLivePools<T extends { poolIds: string[] }>(owner: T): T {
    if (owner.poolIds.every((id) => pools.get(id) === id)) return owner;
    return { ...owner, poolIds: [...new Set(owner.poolIds.flatMap((id) => pools.get(id) ?? []))] };
  }

  const resolved = {
    ...data,
    pools: without(data.pools, ({ id }) => pools.get(id) !== id),
    categories: without(data.categories, ({ id }) => categories.get(id) !== id),
    ruleSets: editEach(data.ruleSets, (rules) => mapRulePools(rules, (id) => pools.get(id))),
    activities: editEach(data.activities, (activity) => {
      const categoryId = activity.categoryId && categories.get(activity.categoryId);
      return withLivePools(categoryId === activity.categoryId ? activity : { ...activity, categoryId });
    }),
  };
  const poolId = data.device.poolId && pools.get(data.device.poolId);
  return poolId === data.device.poolId ? resolved : changeDevice(resolved, { poolId });
}

function dropCompetingPlans(data: Data): Data {
  const draft = data.plans.find((plan) => plan.status === "draft");
  const takenWeeks = new Set<string>();
  const plans = editEach(
    without(data.plans, (plan) => plan.status === "draft" && plan !== draft),
    (plan) => {
      if (plan.status !== "accepted") return plan;
      if (takenWeeks.has(plan.weekStartDate)) return { ...plan, status: "archived" as const };
      takenWeeks.add(plan.weekStartDate);
      return plan;
    },
  );
  const planIds = new Set(plans.map((plan) => plan.id));
  return { ...data, plans, blocks: without(data.blocks, (block) => !planIds.has(block.planId)) };
}

function dropOrphanedTimer(data: Data): Data {
  const { timer } = data.device;
  const orphaned = timer && !data.activities.some(({ id }) => id === timer.activityId);
  return orphaned ? dropTimer(data) : data;
}

/**
 * Restores the rules that span records, after a delete or after two states were combined: pools and categories
 * of one name become one, nothing live refers to what is gone, there is one draft, and one accepted plan a week.
 * Where two records compete, the earlier in its list wins. History and snapshots are left as they are.
 */
export const enforceInvariants = (data: Data): Data =>
  dropOrphanedTimer(dropCompetingPlans(resolveMemberships(data)));
