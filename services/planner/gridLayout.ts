import { wallMinutes } from "@/services/time/clockTime";
import { type Day, dayOf, daysOfWeek, MINUTE_MS } from "@/services/time/days";
import type { TimedBlock } from "./weeks";

const SHORTEST_HOUR = 64;
const FOLD = 16;

/**
 * Lays a week out by the local clock, with `shortest` points for the shortest block. Hours with nothing in them
 * fold away. A block that travel has shifted out of the week gets a column for its day.
 */
export function layOutWeek<T extends TimedBlock>(firstDay: Day, timedBlocks: readonly T[], shortest: number) {
  const timed = timedBlocks.map((timedBlock) => ({
    timedBlock,
    day: dayOf(timedBlock.from),
    start: wallMinutes(timedBlock.from) / 60,
    length: (timedBlock.to - timedBlock.from) / MINUTE_MS / 60,
  }));
  const perHour = timed.reduce((most, { length }) => Math.max(most, shortest / length), SHORTEST_HOUR);

  const busyHours = new Set<number>();
  for (const { start, length } of timed) {
    for (let hour = Math.floor(start); hour < start + length; hour++) busyHours.add(hour);
  }
  const hourTops = new Map<number, number>();
  let height = 0;
  for (const hour of [...busyHours].sort((a, b) => a - b)) {
    if (height > 0 && !busyHours.has(hour - 1)) height += FOLD;
    hourTops.set(hour, height);
    height += perHour;
  }

  const days = [...new Set([...daysOfWeek(firstDay), ...timed.map(({ day }) => day)])].sort();
  const bottoms = new Map<Day, number>();
  const cells = timed.map(({ timedBlock, day, start, length }) => {
    // In an hour that the clocks repeat, a later block goes below the earlier one.
    const top = Math.max(
      bottoms.get(day) ?? 0,
      (hourTops.get(Math.floor(start)) ?? 0) + (start % 1) * perHour,
    );
    bottoms.set(day, top + length * perHour);
    return { timedBlock, column: days.indexOf(day), top, height: length * perHour };
  });
  return { days, cells, hours: [...hourTops], height: Math.max(height, ...bottoms.values()) };
}
