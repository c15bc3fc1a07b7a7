// What must hold of the stored data after any touch. It shares no code with the app, so that it can disagree.

const DAY = 86_400_000;

export const find = (list, wanted) => list.find(({ id }) => id === wanted);

export const overlap = (a, b) => a.from < b.to && b.from < a.to;

/** The blocks of the plans of one status, with their times in milliseconds. */
export const blocksOf = ({ plans, blocks }, status) =>
  blocks.flatMap((block) => {
    const plan = find(plans, block.planId);
    if (plan?.status !== status) return [];
    const from = Date.parse(block.start);
    return {
      ...block,
      from,
      to: from + block.blocks * (block.blockMinutes ?? plan.ruleSetSnapshot.blockMinutes) * 60_000,
    };
  });

export const blocksToCome = (data, now) =>
  blocksOf(data, "accepted").filter(({ status, from }) => status === "planned" && from > now);

const repeated = (values) => values.filter((value, at) => values.indexOf(value) < at);

/** Each gives the records that break it. */
const INVARIANTS = {
  "no two records share an id": (data) =>
    Object.values(data)
      .filter(Array.isArray)
      .flatMap((list) => repeated(list.map(({ id }) => id))),
  "a done block has exactly one completion, and any other block none": (
    { blocks, completions },
    _,
    unlinkedIds,
  ) =>
    blocks.filter(
      ({ id, status }) =>
        !unlinkedIds.has(id) &&
        completions.filter(({ planBlockId }) => planBlockId === id).length !== (status === "done" ? 1 : 0),
    ),
  "a completion ticks only a block of its own activity": ({ blocks, completions }) =>
    completions.filter(
      ({ planBlockId, activityId }) => (find(blocks, planBlockId)?.activityId ?? activityId) !== activityId,
    ),
  "a completion has a day that has begun somewhere": ({ completions }, now) =>
    completions.filter(({ day }) => !(Date.parse(day) < now + DAY)),
  "there is at most one preview, and one accepted plan a week": ({ plans }) =>
    repeated(
      plans.flatMap(
        ({ status, weekStartDate }) => ({ draft: "draft", accepted: weekStartDate })[status] ?? [],
      ),
    ),
  "every block has its plan": ({ plans, blocks }) => blocks.filter(({ planId }) => !find(plans, planId)),
  "blocks to come do not overlap": (data, now) =>
    blocksToCome(data, now).filter((block, _, all) =>
      all.some((other) => other !== block && overlap(block, other)),
    ),
  "an archived or deleted activity has no block to come": (data, now) =>
    blocksToCome(data, now).filter(({ activityId }) => find(data.activities, activityId)?.archived ?? true),
  "a one-off has at most one block to come, besides those placed by hand": (data, now) =>
    repeated(blocksToCome(data, now).flatMap(({ activityId, pinned }) => (pinned ? [] : activityId))).filter(
      (id) => find(data.activities, id)?.once,
    ),
  "a weekly maximum is not below the minimum": ({ activities }) =>
    activities.filter(({ required, minPerWeek, maxPerWeek }) => required && maxPerWeek < minPerWeek),
  "activities, rules and windows name only pools that exist": ({ activities, ruleSets, pools }) =>
    [...activities, ...ruleSets, ...ruleSets.flatMap(({ availability }) => availability)].filter(
      ({ poolIds }) => poolIds?.some((id) => !find(pools, id)),
    ),
  "a timer has its activity, and has lost no time": ({ activities, device: { timer } }) =>
    timer && (!find(activities, timer.activityId) || timer.bankedMs < 0) ? [timer] : [],
  "no meeting's title is stored": (data) => JSON.stringify(data).match(/Private meeting/) ?? [],
};

/** `unlinkedIds` are the blocks whose completion was lost to damage. */
export const brokenInvariants = (data, now, unlinkedIds) =>
  Object.entries(INVARIANTS)
    .map(([rule, offendersIn]) => ({ rule, offenders: offendersIn(data, now, unlinkedIds) }))
    .filter(({ offenders }) => offenders.length > 0);
