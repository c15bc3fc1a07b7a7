import type { Data } from "@/services/records/data";
import type { PlanBlock, WeekPlan } from "@/services/records/plan";
import { addDays, amongDays, type Day, dayOf, type Interval, MINUTE_MS } from "@/services/time/days";
import { byId } from "@/services/utils/lists";

export type PlanData = Pick<Data, "plans" | "blocks">;

/** A block with its place in time. */
export interface TimedBlock extends Interval {
  activityId: string;
  block: PlanBlock;
  plan: WeekPlan;
  /** Its local day; or the nearest day of its plan, if travel has shifted it out of that week. */
  homeDay: Day;
}

export const minutesOfBlock = (block: PlanBlock, plan: WeekPlan): number =>
  block.blocks * (block.blockMinutes ?? plan.ruleSetSnapshot.blockMinutes);

export function clampToWeek(firstDay: Day): (day: Day) => Day {
  const lastDay = addDays(firstDay, 6);
  return (day) => (day < firstDay ? firstDay : day > lastDay ? lastDay : day);
}

/** The blocks of these plans, in order of time. */
export function timedBlocksOf(plans: readonly WeekPlan[], blocks: readonly PlanBlock[]): TimedBlock[] {
  const owners = byId(plans.map((plan) => ({ id: plan.id, plan, clamp: clampToWeek(plan.weekStartDate) })));
  const timedBlocks: TimedBlock[] = [];
  for (const block of plans.length > 0 ? blocks : []) {
    const owner = owners.get(block.planId);
    if (!owner) continue;
    const { plan, clamp } = owner;
    const from = Date.parse(block.start);
    const to = from + minutesOfBlock(block, plan) * MINUTE_MS;
    timedBlocks.push({ block, plan, activityId: block.activityId, from, to, homeDay: clamp(dayOf(from)) });
  }
  return timedBlocks.sort((a, b) => a.from - b.from);
}

export function findBlock({ plans, blocks }: PlanData, blockId?: string): TimedBlock | undefined {
  const block = blockId && blocks.findLast(({ id }) => id === blockId);
  return block
    ? timedBlocksOf(
        plans.filter(({ id }) => id === block.planId),
        [block],
      )[0]
    : undefined;
}

/** The plans that share a day with `count` days from `firstDay`. */
export function plansOver(plans: readonly WeekPlan[], firstDay: Day, count: number): WeekPlan[] {
  const reaches = amongDays(addDays(firstDay, -6), count + 6);
  return plans.filter(({ weekStartDate }) => reaches(weekStartDate));
}

/** The accepted ones among them. After a change of week start a week has two. */
export const acceptedOver = (plans: readonly WeekPlan[], firstDay: Day, count = 7): WeekPlan[] =>
  plansOver(plans, firstDay, count).filter(({ status }) => status === "accepted");

/** What the accepted plans hold for those days. */
export function acceptedBlocks({ plans, blocks }: PlanData, firstDay: Day, count = 7): TimedBlock[] {
  const isAmong = amongDays(firstDay, count);
  return timedBlocksOf(acceptedOver(plans, firstDay, count), blocks).filter(({ homeDay }) =>
    isAmong(homeDay),
  );
}

/** The accepted blocks of the day before a week and the day after, whose breaks may reach into it. */
export function blocksBeside(data: PlanData, firstDay: Day): TimedBlock[] {
  const isInWeek = amongDays(firstDay, 7);
  return acceptedBlocks(data, addDays(firstDay, -1), 9).filter(({ homeDay }) => !isInWeek(homeDay));
}

/** A block that moves keeps its true length, whatever the block size of its new plan. */
export function movedTo(plan: WeekPlan, timedBlock: TimedBlock): PlanBlock {
  const { blockMinutes = timedBlock.plan.ruleSetSnapshot.blockMinutes, ...block } = timedBlock.block;
  return {
    ...block,
    planId: plan.id,
    ...(blockMinutes !== plan.ruleSetSnapshot.blockMinutes && { blockMinutes }),
  };
}

export const newestOf = (plans: readonly WeekPlan[]): WeekPlan | undefined =>
  [...plans].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))[0];

/** Open, and not over yet. */
export const isToCome = ({ block, to }: TimedBlock, now: number): boolean =>
  block.status === "planned" && to > now;

/** Those of every accepted plan, soonest first. */
export function blocksToCome({ plans, blocks }: PlanData, now: number): TimedBlock[] {
  // A week that began eight days ago can still reach today after travel.
  const earliest = addDays(dayOf(now), -8);
  const live = plans.filter(
    ({ status, weekStartDate }) => status === "accepted" && weekStartDate >= earliest,
  );
  return timedBlocksOf(live, blocks).filter((each) => isToCome(each, now));
}

export const draftOf = ({ plans }: Pick<Data, "plans">) => plans.find(({ status }) => status === "draft");
