import type { ActivityFields } from "@/services/records/activity";
import type { Change } from "@/services/records/data";
import { enforceInvariants } from "@/services/records/invariants";
import { activityFrom, updateActivities } from "./editActivities";

export interface EditedActivity {
  /** Absent for a new one. */
  id?: string;
  fields: ActivityFields;
}

/** Saves the editor's fields. */
export const saveActivity: Change<EditedActivity> = (data, { id, fields }, context) =>
  enforceInvariants(
    id && data.activities.some((activity) => activity.id === id)
      ? updateActivities(data, { ids: [id], edits: { categoryId: undefined, ...fields } }, context)
      : { ...data, activities: [...data.activities, activityFrom(fields, context)] },
  );
