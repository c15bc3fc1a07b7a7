import { activityMinutes } from "@/services/activities/length";
import type { Backup } from "@/services/backup/format";
import { settingsFrom } from "@/services/backup/restore";
import { discardDraft } from "@/services/planner/generate";
import { resizedActivities } from "@/services/planner/rules";
import { draftOf } from "@/services/planner/weeks";
import { inOrder, nextSortIndex } from "@/services/pools/order";
import type { Pool } from "@/services/records/activity";
import { currentBlockMinutes, type Data } from "@/services/records/data";
import { canonicalIds, enforceInvariants } from "@/services/records/invariants";
import type { BlockMinutes } from "@/services/records/ruleSet";
import type { Settings } from "@/services/records/settings";
import { appended, byId, notIn } from "@/services/utils/lists";
import { mergeActivities } from "./mergeActivities";
import { mergePlans } from "./mergePlans";
import { mergeTemplates } from "./mergeTemplates";
import { crossOffFinished, finishedAlone } from "./oneOffs";
import { translateActivities, translateGroups } from "./translateIds";

/** Pools or categories: those of one name become one. */
function matchGroups<T extends { id: string; name: string }>(ours: readonly T[], theirs: readonly T[]) {
  const unknown = notIn(theirs, ours);
  const ids = canonicalIds([...ours, ...unknown]);
  const added = unknown.filter(({ id }) => ids.get(id) === id);
  return { ids, added, joined: notIn(unknown, added) };
}

function poolsAfter(ours: readonly Pool[], added: readonly Pool[]): readonly Pool[] {
  if (ours.length === 0) return added;
  const first = nextSortIndex(ours);
  return appended(
    ours,
    inOrder(added).map((pool, index) => ({ ...pool, sortIndex: first + index })),
  );
}

/** One side's activities at the merged block size, and those that are too long for it. */
function atBlockSize(side: Backup, to: BlockMinutes) {
  const from = currentBlockMinutes(side);
  const activities = resizedActivities(side.activities, { from, to });
  const cut = activities.flatMap((activity, at) => {
    const [was, becomes] = [activityMinutes(side.activities[at]!, from), activityMinutes(activity, to)];
    return becomes < was ? { activity, was, becomes } : [];
  });
  return { activities, cut };
}

const withDaysOff = (settings: Settings, theirs: readonly string[] = []): Settings =>
  theirs.length > 0
    ? { ...settings, daysOff: [...new Set([...(settings.daysOff ?? []), ...theirs])].sort() }
    : settings;

const isUnused = (data: Data) =>
  data.activities.length + data.completions.length + data.plans.length + data.templates.length === 0;

/** Our preview is out of date if the other side has accepted it. */
function withoutAcceptedDraft(data: Data, backup: Backup): Data {
  const draftId = draftOf(data)?.id;
  return backup.plans.some(({ id, status }) => id === draftId && status !== "draft")
    ? discardDraft(data)
    : data;
}

export type MergeReport = ReturnType<typeof merge>["report"];

/** Both sides' records, matched by id and then by name, and an account of what was joined, changed or left out. */
export function merge(data: Data, backup: Backup) {
  const pools = matchGroups(data.pools, backup.pools);
  const categories = matchGroups(data.categories, backup.categories);
  const grouped = translateGroups(backup, pools.ids, categories.ids);

  const ruleSets = appended(data.ruleSets, notIn(grouped.ruleSets, data.ruleSets));
  const blockMinutes = currentBlockMinutes({ ruleSets });
  const [ourSized, theirSized] = [atBlockSize(data, blockMinutes), atBlockSize(grouped, blockMinutes)];
  const { activities, joinedIds, joined, updated } = mergeActivities(
    ourSized.activities,
    theirSized.activities,
  );

  const ours = translateActivities(withoutAcceptedDraft(data, backup), joinedIds);
  const theirs = translateActivities(grouped, joinedIds);
  const templates = mergeTemplates(ours.templates, theirs.templates);
  const { merged: progress, ...planReport } = mergePlans(ours, theirs);
  const takesSettings = isUnused(data) && !!backup.settings;
  const kept = byId(activities);

  return {
    data: enforceInvariants(
      crossOffFinished(
        {
          ...ours,
          ...progress,
          activities,
          categories: appended(ours.categories, categories.added),
          pools: poolsAfter(ours.pools, pools.added),
          ruleSets,
          templates: templates.templates,
          spinEvents: appended(ours.spinEvents, notIn(theirs.spinEvents, ours.spinEvents)),
          settings: takesSettings
            ? settingsFrom(backup, data)
            : withDaysOff(data.settings, backup.settings?.daysOff),
        },
        [...finishedAlone(ours, theirs, joinedIds), ...finishedAlone(theirs, ours, joinedIds)],
      ),
    ),
    report: {
      ...planReport,
      joined: {
        activities: joined,
        pools: pools.joined,
        categories: categories.joined,
        templates: templates.joined,
      },
      updated,
      renamedTemplates: templates.renamed,
      cut: [...ourSized.cut, ...theirSized.cut].filter(
        ({ activity: { id, updatedAt } }) => kept.get(joinedIds.get(id) ?? id)?.updatedAt === updatedAt,
      ),
      takesSettings,
    },
  };
}

export const mergeWith = (data: Data, backup: Backup): Data => merge(data, backup).data;
