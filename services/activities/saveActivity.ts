import { type ActivityFields, activityFieldsSchema } from "@/services/records/activity";
import type { Change } from "@/services/records/data";
import { enforceInvariants } from "@/services/records/invariants";
import { activityFrom, updateActivities } from "./editActivities";
import { spelledAsIn } from "./tags";

export interface EditedActivity {
  /** Absent for a new one. */
  id?: string;
  fields: ActivityFields;
}

/** An optional field that the editor leaves out has been cleared. */
const noFields = () =>
  Object.fromEntries(Object.keys(activityFieldsSchema.shape).map((key) => [key, undefined]));

/** Saves the editor's fields. */
export const saveActivity: Change<EditedActivity> = (data, { id, fields: typed }, context) => {
  const others = data.activities.filter((activity) => activity.id !== id);
  const fields = { ...typed, tags: spelledAsIn(others, typed.tags) };
  return enforceInvariants(
    id && others.length < data.activities.length
      ? updateActivities(data, { ids: [id], edits: { ...noFields(), ...fields } }, context)
      : { ...data, activities: [...data.activities, activityFrom(fields, context)] },
  );
};
