import { mapRulePools, poolsOfWindow, type RuleSet, type TimeWindow } from "@/services/records/ruleSet";

type PoolHours = Pick<RuleSet, "poolIds" | "availability">;

/** These windows in place of the rules' own. A pool that one of them names is chosen too. */
export const withWindows = ({ poolIds }: RuleSet, availability: TimeWindow[]): PoolHours => ({
  availability,
  poolIds: [...new Set([...poolIds, ...availability.flatMap((window) => window.poolIds ?? [])])],
});

/** Chooses a pool, or leaves it out and takes it off its windows. */
export function withPoolToggled(rules: RuleSet, poolId: string): PoolHours {
  const { poolIds, availability } = rules.poolIds.includes(poolId)
    ? mapRulePools(rules, (id) => (id === poolId ? undefined : id))
    : { ...rules, poolIds: [...rules.poolIds, poolId] };
  return { poolIds, availability };
}

export const hasPoolHours = ({ availability }: RuleSet): boolean =>
  availability.some(({ poolIds }) => !!poolIds?.length);

/** The chosen pools that cannot be planned, because every window is for others. */
export function poolsWithoutWindow(rules: RuleSet): string[] {
  if (!hasPoolHours(rules)) return [];
  const taken = new Set(rules.availability.flatMap((window) => poolsOfWindow(rules, window)));
  return rules.poolIds.filter((poolId) => !taken.has(poolId));
}
