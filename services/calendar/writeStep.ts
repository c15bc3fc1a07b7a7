import type { Database } from "@/services/storage/database";
import { contentFor, type Step } from "./compare";
import type { DeviceCalendar } from "./deviceCalendar";
import { type Outcome, recordLateWrite } from "./ledger";
import { withoutMarker } from "./marker";

/** Never rejects: a failure is part of the outcome. */
export async function writeStep(calendar: DeviceCalendar, step: Step, calendarId: string): Promise<Outcome> {
  const { desired, event } = step;
  let eventId = event?.id;
  try {
    if (step.kind === "released") {
      await calendar.setNotes(step.event, withoutMarker(step.event.notes));
    } else if (desired && event?.calendarId === calendarId) {
      await calendar.update(event.id, contentFor(desired, event));
    } else {
      // Android cannot move an event, so it is made anew. Creating first never loses what the user added to it.
      const created = desired && (await calendar.create(calendarId, contentFor(desired, event)));
      if (event) await calendar.remove(event.id);
      eventId = created;
    }
    return { ...step, eventId };
  } catch (error) {
    return { ...step, eventId, error };
  }
}

/**
 * Deals with a write that went through after it was given up on. An event that it created is taken back, unless a
 * retry has adopted it. Whatever else it did leaves the week out of date, for the next export to put right.
 */
export async function settleLateWrite(
  calendar: DeviceCalendar,
  database: Database,
  step: Step,
  answer: unknown,
) {
  const markBehind = () => database.perform(recordLateWrite, step);
  const createdId = typeof answer === "string" && answer;
  if (!createdId) markBehind();
  else if (!database.state.getState().data.calendarExports.some(({ eventId }) => eventId === createdId))
    await calendar.remove(createdId).catch(markBehind);
}
