/** The line in an event's notes that shows where the event came from, and what on it is ours. */
export interface Marker {
  planId: string;
  blockId: string;
  skipped: boolean;
  /** The minutes of the reminder that we set, to tell it from the user's own. */
  reminder?: number;
}

// Events in users' calendars carry this line, so every later version must read it. Servers may rewrap its spaces.
const MARKER = /(Skipped\.\s+)?\[random-task-picker\s+plan=([\w-]+)\s+block=([\w-]+)(?:\s+reminder=(\d+))?\]/;

export const markerText = ({ planId, blockId, skipped, reminder }: Marker): string =>
  `${skipped ? "Skipped. " : ""}[random-task-picker plan=${planId} block=${blockId}${reminder === undefined ? "" : ` reminder=${reminder}`}]`;

export function markerIn(notes: string): Marker | undefined {
  const [, skipped, planId, blockId, reminder] = MARKER.exec(notes) ?? [];
  if (!planId || !blockId) return undefined;
  return { planId, blockId, skipped: !!skipped, reminder: reminder ? Number(reminder) : undefined };
}

export const withoutMarker = (notes: string): string => notes.replace(new RegExp(MARKER, "g"), "").trim();

/** Replaces our line, and leaves the user's own notes around it. */
export const withMarker = (notes: string, marker: Marker): string =>
  notes.replace(MARKER, markerText(marker));
