// An exhaustive search, day by day, for whether required activities fit a week of 30-minute blocks. It shares no code with the planner.
const halves = (time) => Number(time.slice(0, 2)) * 2 + Number(time.slice(3)) / 30;

const packs = ([size, ...others], rooms) =>
  !size || rooms.some((room, at) => room >= size && packs(others, rooms.with(at, room - size)));

/** Every list of counts up to `most`. */
const countsUpTo = ([most, ...others]) =>
  most === undefined
    ? [[]]
    : countsUpTo(others).flatMap((rest) =>
        Array.from({ length: most + 1 }, (_, count) => [most - count, ...rest]),
      );

export function canFit({ availability, breakBlocks, dailyCapBlocks, required }, mostPerDay = Infinity) {
  const failed = new Set();
  function fitsDay(weekday, counts) {
    const lengths = counts.flatMap((count, index) => Array(count).fill(required[index].durationBlocks));
    const rooms = availability
      .filter((window) => window.weekday === weekday)
      .map(({ start, end }) => halves(end) - halves(start) + breakBlocks);
    return (
      lengths.reduce((sum, length) => sum + length, 0) <= (dailyCapBlocks || Infinity) &&
      packs(
        lengths.map((length) => length + breakBlocks),
        rooms,
      )
    );
  }
  const limits = required.map(({ dailyLimit, minPerWeek }) =>
    Math.min(minPerWeek, dailyLimit || Infinity, mostPerDay),
  );
  const choices = [0, 1, 2, 3, 4, 5, 6].map((weekday) =>
    countsUpTo(limits).filter((counts) => fitsDay(weekday, counts)),
  );

  function fitsFrom(weekday, left) {
    if (left.every((count) => count === 0)) return true;
    if (weekday === 7 || failed.has(`${weekday} ${left}`)) return false;
    failed.add(`${weekday} ${left}`);
    return choices[weekday].some((counts) =>
      fitsFrom(
        weekday + 1,
        left.map((count, index) => Math.max(0, count - counts[index])),
      ),
    );
  }
  return fitsFrom(
    0,
    required.map(({ minPerWeek }) => minPerWeek),
  );
}
