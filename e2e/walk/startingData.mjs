import { MONDAY } from "../drive.mjs";
import { sample } from "../tours.mjs";

const MINUTE = 60_000;
const KINDS = {
  1: { everyDays: 3 },
  2: { maxPerWeek: 2 },
  4: { minutes: 10, durationBlocks: 1 },
  5: { weekdays: [2, 4, 6] },
  9: { name: "Post the parcel", once: true, dueDay: "2027-01-08" },
};

/** One each evening for four weeks, from 18:10 to 18:55 UTC, inside the hours that the rules plan. */
export const MEETINGS = Array.from({ length: 28 }, (_, day) => {
  const at = (minutes) => new Date(MONDAY.getTime() + (day * 24 * 60 + minutes) * MINUTE).toISOString();
  return { title: "Private meeting", startDate: at(610), endDate: at(655) };
});

/** The tours' sample, with every kind of activity. */
export function startingData() {
  const data = sample();
  return { ...data, activities: data.activities.map((each, at) => ({ ...each, ...KINDS[at] })) };
}
