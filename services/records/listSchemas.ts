import { activitySchema, categorySchema, poolSchema } from "./activity";
import { calendarExportSchema } from "./calendarExport";
import { completionSchema, spinEventSchema } from "./history";
import { blockSchema, planSchema } from "./plan";
import { ruleSetSchema } from "./ruleSet";
import { templateSchema } from "./template";

/** The schema of one record in each list. */
export const listSchemas = {
  activities: activitySchema,
  categories: categorySchema,
  pools: poolSchema,
  ruleSets: ruleSetSchema,
  templates: templateSchema,
  plans: planSchema,
  blocks: blockSchema,
  completions: completionSchema,
  spinEvents: spinEventSchema,
  calendarExports: calendarExportSchema,
};
