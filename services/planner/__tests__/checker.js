// Holds a week to every rule. It shares no code with the planner, and reads wall-clock times through Intl.

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const toMinutes = (time) => time.split(":").reduce((hours, minutes) => hours * 60 + Number(minutes), 0);

/** The rules that a plan's blocks break, in words. */
export function brokenRules({
  plan,
  blocks,
  activities,
  timeZone,
  now,
  completions = [],
  busy = [],
  daysOff = [],
}) {
  const rules = plan.ruleSetSnapshot;
  const blockMs = rules.blockMinutes * 60_000;
  const format = (options) => new Intl.DateTimeFormat("en-CA", { timeZone, ...options }).format;
  const [dateOf, weekdayOf, timeOf] = [
    {},
    { weekday: "short" },
    { timeStyle: "short", hourCycle: "h23" },
  ].map(format);
  const broken = [];
  const tally = {};
  const add = (key, amount) => (tally[key] = (tally[key] ?? 0) + amount);
  let freeFrom = now;
  const dayIn = (date) => (Date.parse(date) - Date.parse(plan.weekStartDate)) / 86_400_000;
  const daysOf = Object.fromEntries(activities.map(({ id }) => [id, []]));
  for (const { activityId, day } of completions) {
    if (activities.find(({ id }) => id === activityId).once) continue;
    daysOf[activityId].push(dayIn(day));
    add(`${dayIn(day)} ${activityId}`, 1);
    add(activityId, Number(dayIn(day) >= 0 && dayIn(day) <= 6));
  }

  for (const block of [...blocks].sort((a, b) => Date.parse(a.start) - Date.parse(b.start))) {
    const breaks = (rule) => broken.push(`${block.start} ${rule}`);
    const start = Date.parse(block.start);
    const activity = activities.find(({ id }) => id === block.activityId);
    const slots = Array.from({ length: block.blocks }, (_, index) => start + index * blockMs);
    const isInside = (window) => (slot) =>
      weekdayOf(slot).startsWith(WEEKDAYS[window.weekday]) &&
      toMinutes(timeOf(slot)) >= toMinutes(window.start) &&
      toMinutes(timeOf(slot)) + rules.blockMinutes <= toMinutes(window.end);
    const day = dayIn(dateOf(start));

    if (!(day >= 0 && day <= 6)) breaks("is outside the week");
    const window = rules.availability.find((each) => slots.every(isInside(each)));
    const named = rules.availability.flatMap(({ poolIds = [] }) => poolIds);
    const takes = (id) =>
      window?.poolIds ? window.poolIds.includes(id) : rules.poolIds.includes(id) && !named.includes(id);
    if (!window) breaks("is not inside one window");
    if (!activity.poolIds.some(takes)) breaks("is outside its pool's hours");
    if (busy.some(({ from, to }) => from < start + block.blocks * blockMs && start < to))
      breaks("is on a meeting");
    if (daysOff.includes(dateOf(start))) breaks("is on a day off");
    if (toMinutes(timeOf(start)) % rules.blockMinutes) breaks("is off the grid");
    if (start < freeFrom) breaks("is in the past, another block or a break");
    if (block.blocks !== activity.durationBlocks) breaks("has the wrong length");
    if (activity.archived || !activity.poolIds.some((id) => rules.poolIds.includes(id)))
      breaks("is not from the pools");
    if (add(`${day} ${activity.id}`, 1) > (activity.dailyLimit || Infinity))
      breaks("is over the daily limit");
    if (add(day, block.blocks) > (rules.dailyCapBlocks || Infinity)) breaks("is over the cap");
    if (add(activity.id, 1) > (activity.once ? 1 : (activity.maxPerWeek ?? Infinity)))
      breaks("is one too many this week");
    if (daysOf[activity.id].some((other) => Math.abs(other - day) < activity.everyDays))
      breaks("should be resting");
    if (activity.weekdays?.every((weekday) => !weekdayOf(start).startsWith(WEEKDAYS[weekday])))
      breaks("is on the wrong weekday");
    if (dateOf(start) > activity.dueDay && activity.dueDay >= dateOf(now)) breaks("is after its due day");
    daysOf[activity.id].push(day);
    freeFrom = start + (block.blocks + rules.breakBlocks) * blockMs;
  }

  for (const { id, required, minPerWeek, archived, poolIds, once, dueDay } of activities) {
    const isPlanned = !archived && poolIds.some((poolId) => rules.poolIds.includes(poolId));
    const needsOne =
      dueDay < dateOf(now) || (dueDay ? dayIn(dueDay) >= 0 && (required || dayIn(dueDay) <= 6) : required);
    const minimum = once ? Number(needsOne) : required ? minPerWeek || 1 : 0;
    const missing = isPlanned ? Math.max(0, minimum - (tally[id] ?? 0)) : 0;
    const reported = plan.unplacedRequired.find(({ activityId }) => activityId === id)?.missing ?? 0;
    if (missing !== reported) broken.push(`${id} misses ${missing}, but ${reported} is reported`);
  }
  return broken;
}
