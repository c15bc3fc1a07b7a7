import { activityFrom, restoreActivities } from "@/services/activities/editActivities";
import { resizedDuration, saveRules } from "@/services/planner/rules";
import { changeMembership } from "@/services/pools/editPools";
import { activityFieldsSchema } from "@/services/records/activity";
import {
  blockMinutesOf,
  type Change,
  currentBlockMinutes,
  currentRules,
  type Data,
} from "@/services/records/data";
import { throwIfInvalid, uniqueNameError } from "@/services/records/names";
import type { Template } from "@/services/records/template";
import { toInstant } from "@/services/time/days";
import { appended, editById, without } from "@/services/utils/lists";
import { previewLoad } from "./previewLoad";

/** Stores the chosen activities' definitions together with their categories and the current rules. */
export const saveTemplate: Change<{ name: string; activityIds: readonly string[] }> = (
  data,
  { name, activityIds },
  { now, newId },
) => {
  throwIfInvalid(uniqueNameError("template", data.templates, name));
  const activities = data.activities
    .filter(({ id }) => activityIds.includes(id))
    .map(({ dueDay, ...activity }) => activityFieldsSchema.parse(activity));
  const categories = data.categories.filter(({ id }) =>
    activities.some(({ categoryId }) => categoryId === id),
  );
  const template = {
    id: newId(),
    name: name.trim(),
    activities,
    categories: categories.length > 0 ? categories : undefined,
    ruleSet: currentRules(data),
    createdAt: toInstant(now),
  };
  return { ...data, templates: [...data.templates, template] };
};

export function renameTemplate(data: Data, { id, name }: Pick<Template, "id" | "name">): Data {
  throwIfInvalid(uniqueNameError("template", data.templates, name, id));
  return {
    ...data,
    templates: editById(data.templates, id, (template) => ({ ...template, name: name.trim() })),
  };
}

export const deleteTemplate = (data: Data, templateId: string): Data => ({
  ...data,
  templates: without(data.templates, ({ id }) => id === templateId),
});

interface Loading {
  template: Template;
  poolId: string;
  applyRules: boolean;
  keepMinutes: boolean;
}

/** Adds a template's activities to a pool. Where the name is taken, the existing activity joins the pool instead. */
export const loadTemplate: Change<Loading> = (
  current,
  { template, poolId, applyRules, keepMinutes },
  context,
) => {
  const { ruleSet } = template;
  const rules = applyRules && ruleSet && { ...ruleSet, poolIds: [...new Set([...ruleSet.poolIds, poolId])] };
  const data = rules ? saveRules(current, { rules, keepMinutes }, context) : current;

  // The template's lengths are in the blocks of its own rules.
  const resize = {
    from: blockMinutesOf(ruleSet),
    to: currentBlockMinutes(data),
  };
  const { added, addedCategories, restored, kept } = previewLoad(data, template);
  const created = added.map((fields) =>
    activityFrom(
      { ...fields, dueDay: undefined, poolIds: [poolId], durationBlocks: resizedDuration(fields, resize) },
      context,
    ),
  );
  const filled = restoreActivities(
    {
      ...data,
      activities: [...data.activities, ...created],
      categories: appended(data.categories, addedCategories),
    },
    restored.map(({ id }) => id),
    context,
  );
  return changeMembership(filled, { ids: [...restored, ...kept].map(({ id }) => id), join: poolId }, context);
};
