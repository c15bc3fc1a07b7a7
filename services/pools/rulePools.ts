import type { Data } from "@/services/records/data";
import { mapRulePools, type RuleSet } from "@/services/records/ruleSet";
import { addDays, type Day } from "@/services/time/days";
import { editEach } from "@/services/utils/lists";

/** Puts one pool in another's place: in the rules, and in the plans that are not over, since Swap goes by theirs. */
export function replacePoolInRules(data: Data, { from, to }: { from: string; to: string }, today: Day): Data {
  // A pool that the rules use already keeps its own hours.
  const replaced = (rules: RuleSet) =>
    mapRulePools(rules, (id) => (id !== from ? id : rules.poolIds.includes(to) ? undefined : to));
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
