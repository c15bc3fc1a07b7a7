import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useApp } from "@/hooks/useApp";
import { useReadBusyTimes } from "@/hooks/useBusyTimes";
import { useSelected } from "@/hooks/useData";
import { type RootRoutes, useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useConventions, useToday } from "@/hooks/useToday";
import { generateFirstDraft, generationError } from "@/services/planner/generate";
import { around } from "@/services/planner/plannable";
import { atBlockSize, resizedCap, rulesToEdit, saveRules } from "@/services/planner/rules";
import { lostWindows } from "@/services/planner/windows";
import { currentBlockMinutes } from "@/services/records/data";
import { type BlockMinutes, type RuleSet, ruleSetSchema, type TimeWindow } from "@/services/records/ruleSet";
import { addDays, firstDayOfWeek } from "@/services/time/days";

/** A first plan may move on to the next week. */
const DAYS_TO_READ = 14;

export function useRulesForm() {
  const { database, analytics } = useApp();
  const { params } = useRoute<RouteProp<RootRoutes, "Rules">>();
  const { firstWeekday } = useConventions();
  const savedSize = useSelected(currentBlockMinutes);
  const perform = usePerform();
  const go = useGo();
  const navigation = useNavigation();
  const today = useToday();
  const readBusyTimes = useReadBusyTimes();
  const form = useRecordForm(ruleSetSchema, () => rulesToEdit(database.state.getState().data, firstWeekday));
  const { values, set } = form;
  const [keepMinutes, setKeepMinutes] = useState(true);
  const [lostToResize, setLostToResize] = useState<TimeWindow[]>([]);
  const [hasTried, setHasTried] = useState(false);
  const [isPlanning, setIsPlanning] = useState(false);
  const missing = useSelected((data) => generationError(data, values));

  const weeksAhead = /^\d{1,3}$/.test(params?.ahead ?? "") ? Number(params?.ahead) : 0;

  async function plan(rules: RuleSet) {
    perform(saveRules, { rules, keepMinutes });
    setIsPlanning(true);
    const week = addDays(firstDayOfWeek(today, rules.weekStart), 7 * weeksAhead);
    const { busy } = await readBusyTimes(week, DAYS_TO_READ);
    perform(around(busy, generateFirstDraft), weeksAhead);
    analytics.track("plan_generated");
    // The user may have left while a slow calendar was read.
    if (navigation.isFocused()) go.week();
  }

  return {
    ...form,
    isPlanning,
    error: hasTried ? missing : undefined,
    resize: { from: savedSize, to: values.blockMinutes },
    keepMinutes,
    setKeepMinutes(keep: boolean) {
      const [from, to] = keep ? [savedSize, values.blockMinutes] : [values.blockMinutes, savedSize];
      setKeepMinutes(keep);
      set({ dailyCapBlocks: resizedCap(values.dailyCapBlocks, { from, to }) });
    },
    lostToResize,
    setBlockMinutes(to: BlockMinutes) {
      setLostToResize(lostWindows(values.availability, to));
      set(atBlockSize(values, to, keepMinutes));
    },
    save: () =>
      form.submit((rules) => {
        perform(saveRules, { rules, keepMinutes });
        go.week();
      }),
    generate() {
      if (missing) return setHasTried(true);
      form.submit((rules) => void plan(rules));
    },
  };
}
