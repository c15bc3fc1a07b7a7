import { type RouteProp, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useApp } from "@/hooks/useApp";
import { useSelected } from "@/hooks/useData";
import { type RootRoutes, useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useConventions } from "@/hooks/useToday";
import { discardDraft, generateFirstDraft, generationError } from "@/services/planner/generate";
import { atBlockSize, resizedCap, rulesToEdit, saveRules } from "@/services/planner/rules";
import { currentBlockMinutes } from "@/services/records/data";
import { type BlockMinutes, ruleSetSchema } from "@/services/records/ruleSet";

export function useRulesForm() {
  const { database, analytics } = useApp();
  const { params } = useRoute<RouteProp<RootRoutes, "Rules">>();
  const { firstWeekday } = useConventions();
  const savedSize = useSelected(currentBlockMinutes);
  const perform = usePerform();
  const go = useGo();
  const form = useRecordForm(ruleSetSchema, () => rulesToEdit(database.state.getState().data, firstWeekday));
  const { values, set } = form;
  const [keepMinutes, setKeepMinutes] = useState(true);
  const [hasTried, setHasTried] = useState(false);
  const missing = useSelected((data) => generationError(data, values));

  const weeksAhead = /^\d{1,3}$/.test(params?.ahead ?? "") ? Number(params?.ahead) : 0;

  return {
    ...form,
    error: hasTried ? missing : undefined,
    resize: { from: savedSize, to: values.blockMinutes },
    keepMinutes,
    setKeepMinutes(keep: boolean) {
      const [from, to] = keep ? [savedSize, values.blockMinutes] : [values.blockMinutes, savedSize];
      setKeepMinutes(keep);
      set({ dailyCapBlocks: resizedCap(values.dailyCapBlocks, { from, to }) });
    },
    setBlockMinutes: (to: BlockMinutes) => set(atBlockSize(values, to, keepMinutes)),
    save: () =>
      form.submit((rules) => {
        // A preview made by other rules would mislead.
        if (form.edited) perform(discardDraft, undefined);
        perform(saveRules, { rules, keepMinutes });
        go.week();
      }),
    generate() {
      if (missing) return setHasTried(true);
      form.submit((rules) => {
        perform(saveRules, { rules, keepMinutes });
        perform(generateFirstDraft, weeksAhead);
        analytics.track("plan_generated");
        go.week();
      });
    },
  };
}
