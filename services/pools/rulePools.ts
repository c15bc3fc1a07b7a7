import type { Data } from "@/services/records/data";
import type { RuleSet } from "@/services/records/ruleSet";
import { addDays, type Day } from "@/services/time/days";
import { isSameValue } from "@/services/utils/equal";
import { editEach } from "@/services/utils/lists";

/** Maps every pool that a rule set names. */
export function mapRulePools(rules: RuleSet, map: (poolId: string) => string): RuleSet {
  const mapped = { ...rules, poolIds: [...new Set(rules.poolIds.map(map))] };
  return isSameValue(mapped, rules) ? rules : mapped;
}

/** Puts one pool in another's place: in the rules, and in the plans that are not over, since Swap goes by theirs. */
export function replacePoolInRules(data: Data, { from, to }: { from: string; to: string }, today: Day): Data {
  const replaced = (rules: RuleSet) => mapRulePools(rules, (id) => (id === from ? to : id));
  const earliestWeek = addDays(today, -6);
  return {
    ...data,
    ruleSets: editEach(data.ruleSets, replaced),
    plans: editEach(data.plans, (plan) => {
      if (plan.weekStartDate < earliestWeek) return plan;
      const ruleSetSnapshot = replaced(plan.ruleSetSnapshot);
      return ruleSetSnapshot === plan.ruleSetSnapshot ? plan : { ...plan, ruleSetSnapshot };
    }),
  };
}
