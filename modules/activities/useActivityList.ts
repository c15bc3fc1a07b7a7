import { useState } from "react";
import { useData } from "@/hooks/useData";
import { isInNoPool } from "@/services/activities/editActivities";
import { type ActivityFilter, filterActivities, groupedByCategory } from "@/services/activities/listing";
import { distinctTags, isSameTag } from "@/services/activities/tags";
import { inOrder } from "@/services/pools/order";
import { isSameValue } from "@/services/utils/equal";
import { byId, type Identified } from "@/services/utils/lists";

const NO_FILTER: ActivityFilter = { query: "", archived: false };

export function useActivityList() {
  const { activities, categories, pools } = useData("activities", "categories", "pools");
  const [asked, setAsked] = useState(NO_FILTER);

  const tags = distinctTags(activities);
  const unsortedCount = activities.filter(isInNoPool).length;
  const archivedCount = activities.filter(({ archived }) => archived).length;
  // A filter whose chip has gone must not go on hiding things, nor return with the chip.
  const hasPoolChip = asked.poolId === null ? unsortedCount > 0 : pools.some(({ id }) => id === asked.poolId);
  const filter: ActivityFilter = {
    query: asked.query,
    poolId: hasPoolChip ? asked.poolId : undefined,
    tag: tags.find((tag) => asked.tag && isSameTag(tag, asked.tag)),
    archived: asked.archived && archivedCount > 0,
  };
  if (!isSameValue(filter, asked)) setAsked(filter);

  const shown = filterActivities(activities, filter);

  // A filter must not hide what was just added.
  const [seen, setSeen] = useState(activities);
  if (activities !== seen) {
    const known = byId(seen);
    const isNew = ({ id }: Identified) => !known.has(id);
    setSeen(activities);
    if (activities.some(isNew) && !shown.some(isNew)) setAsked(NO_FILTER);
  }

  return {
    isEmpty: activities.length === 0,
    rows: groupedByCategory(shown, categories),
    pools: inOrder(pools),
    tags,
    unsortedCount,
    archivedCount,
    filter,
    narrow: (edits: Partial<ActivityFilter>) => setAsked({ ...filter, ...edits }),
    showAll: () => setAsked(NO_FILTER),
  };
}

export type ActivityListState = ReturnType<typeof useActivityList>;
