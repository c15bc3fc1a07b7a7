import type { Backup } from "@/services/backup/format";
import { mapRulePools } from "@/services/records/ruleSet";
import { editEach } from "@/services/utils/lists";

/** For records that turned out to be one: the id that gives way, and the id that stays. */
export type IdMap = ReadonlyMap<string, string>;

/** Points every reference to a pool or a category at the id that stays, in snapshots and history too. */
export function translateGroups(backup: Backup, pools: IdMap, categories: IdMap): Backup {
  const poolId = (id: string) => pools.get(id) ?? id;
  const categoryId = (id: string) => categories.get(id) ?? id;
  const inGroups = <T extends { poolIds: string[]; categoryId?: string }>(activity: T): T => ({
    ...activity,
    poolIds: [...new Set(activity.poolIds.map(poolId))],
    categoryId: activity.categoryId && categoryId(activity.categoryId),
  });
  return {
    ...backup,
    activities: backup.activities.map(inGroups),
    ruleSets: backup.ruleSets.map((rules) => mapRulePools(rules, poolId)),
    templates: backup.templates.map((template) => ({
      ...template,
      activities: template.activities.map(inGroups),
      categories: template.categories?.map((category) => ({ ...category, id: categoryId(category.id) })),
      ruleSet: template.ruleSet && mapRulePools(template.ruleSet, poolId),
    })),
    plans: backup.plans.map((plan) => ({
      ...plan,
      ruleSetSnapshot: mapRulePools(plan.ruleSetSnapshot, poolId),
    })),
    spinEvents: backup.spinEvents.map((spin) => ({ ...spin, poolId: poolId(spin.poolId) })),
  };
}

/** Points every reference to an activity at the id that stays. */
export function translateActivities<T extends Backup>(side: T, ids: IdMap): T {
  if (ids.size === 0) return side;
  function translated<R extends { activityId: string }>(record: R): R {
    const activityId = ids.get(record.activityId);
    return activityId ? { ...record, activityId } : record;
  }
  return {
    ...side,
    plans: editEach(side.plans, (plan) =>
      plan.unplacedRequired.length > 0
        ? { ...plan, unplacedRequired: plan.unplacedRequired.map(translated) }
        : plan,
    ),
    blocks: editEach(side.blocks, translated),
    completions: editEach(side.completions, translated),
    spinEvents: editEach(side.spinEvents, translated),
  };
}
