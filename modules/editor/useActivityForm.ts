import { type RouteProp, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useTypedTags } from "@/components/TagsField";
import { useApp } from "@/hooks/useApp";
import { type RootRoutes, useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { useRecordForm } from "@/hooks/useRecordForm";
import { iconFor } from "@/services/activities/appearance";
import { membersOf, startingFields } from "@/services/activities/editActivities";
import { saveActivityInPool } from "@/services/pools/firstPool";
import { chosenPool } from "@/services/pools/order";
import { type ActivityFields, activityFieldsSchema } from "@/services/records/activity";
import type { Data } from "@/services/records/data";
import { nameKey } from "@/services/text/matching";
import { groupBy } from "@/services/utils/lists";

function openingFields(data: Data, params: RootRoutes["Editor"]): ActivityFields {
  const existing = data.activities.find(({ id }) => id === params?.activityId);
  if (existing) return activityFieldsSchema.parse(existing);
  const pool = data.pools.find(({ id }) => id === params?.poolId) ?? chosenPool(data);
  return pool
    ? startingFields("", [pool.id], membersOf(data.activities, pool.id), data.activities)
    : startingFields("", [], []);
}

const othersByName = ({ activities }: Data, ownId?: string) =>
  groupBy(
    activities.filter(({ id }) => id !== ownId),
    ({ name }) => nameKey(name),
  );

export function useActivityForm() {
  const { params } = useRoute<RouteProp<RootRoutes, "Editor">>();
  const { database, analytics } = useApp();
  // Taken at opening, so that a new activity does not become its own namesake when it is saved.
  const [others] = useState(() => othersByName(database.state.getState().data, params?.activityId));
  const perform = usePerform();
  const go = useGo();
  const form = useRecordForm(activityFieldsSchema, () =>
    openingFields(database.state.getState().data, params),
  );
  const { values, set } = form;
  const isNew = form.opening.name === "";
  const [iconFollowsName, setIconFollowsName] = useState(isNew);
  const tags = useTypedTags(values.tags, (chosen) => set({ tags: chosen }));

  function commit(fields: ActivityFields) {
    perform(saveActivityInPool, { id: params?.activityId, fields });
    if (isNew) analytics.track("activity_added");
    go.tabs();
  }

  return {
    ...form,
    isNew,
    namesake: others.get(nameKey(values.name))?.[0],
    edited: form.edited || tags.typed.text !== "",
    setName: (name: string) => set(iconFollowsName ? { name, icon: iconFor(name) } : { name }),
    setIcon(icon: string) {
      setIconFollowsName(false);
      set({ icon });
    },
    tags,
    // A tag that was typed but not entered is saved too.
    save: () => void (tags.addTyped() && form.submit(commit)),
  };
}

export type ActivityForm = ReturnType<typeof useActivityForm>;
