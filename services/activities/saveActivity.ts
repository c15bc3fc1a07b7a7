import { type ActivityFields, activityFieldsSchema } from "@/services/records/activity";
import type { Change } from "@/services/records/data";
import { enforceInvariants } from "@/services/records/invariants";
import { activityFrom, updateActivities } from "./editActivities";

export interface EditedActivity {
  /** Absent for a new one. */
  id?: string;
  fields: ActivityFields;
}

/** An optional field that the editor leaves out has been cleared. */
const noFields = () =>
  Object.fromEntries(Object.keys(activityFieldsSchema.shape).map((key) => [key, undefined]));

/** Saves the editor's fields. */
export const saveActivity: Change<EditedActivity> = (data, { id, fields }, context) =>
  enforceInvariants(
    id && data.activities.some((activity) => activity.id === id)
      ? updateActivities(data, { ids: [id], edits: { ...noFields(), ...fields } }, context)
      : { ...data, activities: [...data.activities, activityFrom(fields, context)] },
  );
