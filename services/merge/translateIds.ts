import type { Backup } from "@/services/backup/format";
import { editEach } from "@/services/utils/lists";

/** For records that turned out to be one: the id that gives way, and the id that stays. */
export type IdMap = ReadonlyMap<string, string>;

/** Points every reference to a pool or a category at the id that stays, in snapshots and history too. */
export function translateGroups(backup: Backup, pools: IdMap, categories: IdMap): Backup {
  const inPools = <T extends { poolIds: string[] }>(owner: T): T => ({
    ...owner,
    poolIds: [...new Set(owner.poolIds.map((id) => pools.get(id) ?? id))],
  });
  const inGroups = <T extends { poolIds: string[]; categoryId?: string }>(activity: T): T => ({
    ...inPools(activity),
    categoryId: activity.categoryId && (categories.get(activity.categoryId) ?? activity.categoryId),
  });
  return {
    ...backup,
    activities: backup.activities.map(inGroups),
    ruleSets: backup.ruleSets.map(inPools),
    templates: backup.templates.map((template) => ({
      ...template,
      activities: template.activities.map(inGroups),
      ruleSet: template.ruleSet && inPools(template.ruleSet),
    })),
    plans: backup.plans.map((plan) => ({ ...plan, ruleSetSnapshot: inPools(plan.ruleSetSnapshot) })),
    spinEvents: backup.spinEvents.map((spin) => ({ ...spin, poolId: pools.get(spin.poolId) ?? spin.poolId })),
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
