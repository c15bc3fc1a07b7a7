import type { Activity } from "@/services/records/activity";
import { NAME_LIMIT } from "@/services/records/fields";
import { shorten } from "@/services/text/characters";
import { capitalized } from "@/services/text/wording";
import type { Day } from "@/services/time/days";
import { toggled } from "@/services/utils/lists";
import { previewAddedNames } from "./addNames";
import type { PastedLine } from "./pastedList";
import { asTyped, type Entry, understoodIn } from "./typedLine";

/** Lines are named by their words, so that a choice outlasts edits to the others. */
export interface PasteChoices {
  keptAsTyped: readonly string[];
  putBack: readonly string[];
  allOnce: boolean;
}

export const NO_CHOICES: PasteChoices = { keptAsTyped: [], putBack: [], allOnce: false };

export interface PreviewLine {
  key: string;
  name: string;
  detail: string;
  typed: string;
  /** The one thing that a tap can change about it. */
  offer?: { label: string; toggles: "keptAsTyped" | "putBack" };
}

export interface PreviewHeading {
  key: string;
  heading: string;
  isAdded: boolean;
}

const SHOWN_LIMIT = NAME_LIMIT + 10;

/** What a pasted list would add to a pool, and each of its lines under what becomes of it. */
export function previewPaste(
  lines: readonly PastedLine[],
  choices: PasteChoices,
  { activities, poolId, today }: { activities: readonly Activity[]; poolId: string; today: Day },
) {
  const skipped: PreviewLine[] = [];
  const taken = new Map<Entry, PreviewLine>();
  lines.forEach(({ typed, unread = [], ...line }, at) => {
    const shown = { key: String(at), typed, name: shorten(line.entry.name, SHOWN_LIMIT) };
    if (line.skipped && !choices.putBack.includes(typed)) {
      skipped.push({
        ...shown,
        detail: capitalized(line.skipped),
        offer: { label: "Put back", toggles: "putBack" },
      });
      return;
    }
    const isKept = choices.keptAsTyped.includes(typed);
    const entry = { ...(isKept ? asTyped(typed) : line.entry), once: choices.allOnce };
    const isChanged = line.entry.name !== typed || Object.keys(line.entry).length > 1;
    taken.set(entry, {
      ...shown,
      name: shorten(entry.name, SHOWN_LIMIT),
      detail: understoodIn(entry, today)
        .map(({ text }) => text)
        .concat(unread.map((cell) => `“${shorten(cell, NAME_LIMIT)}” not understood`))
        .join(" · "),
      offer: isChanged
        ? { label: isKept ? "Read details" : "Keep as typed", toggles: "keptAsTyped" }
        : line.skipped && { label: "Skip", toggles: "putBack" },
    });
  });

  const names = [...taken.keys()];
  const { fresh, joining, present, repeated, tooLong } = previewAddedNames(activities, { poolId, names });
  const linesOf = (entries: Entry[]) => entries.flatMap((entry) => taken.get(entry) ?? []);
  const group = (state: string, members: PreviewLine[], isAdded = false): (PreviewHeading | PreviewLine)[] =>
    members.length > 0 ? [{ key: state, heading: `${members.length} ${state}`, isAdded }, ...members] : [];
  return {
    names,
    count: fresh.length + joining.length,
    rows: [
      ...group("new", linesOf(fresh), true),
      ...group("existing, joining this pool", linesOf(joining.map(({ entry }) => entry)), true),
      ...group("skipped", skipped),
      ...group("in this pool already", linesOf(present.map(({ entry }) => entry))),
      ...group("repeated, left out", linesOf(repeated)),
      ...group(`too long (over ${NAME_LIMIT} characters), left out`, linesOf(tooLong)),
    ],
  };
}

export const takeOffer = (choices: PasteChoices, { typed, offer }: PreviewLine): PasteChoices =>
  offer ? { ...choices, [offer.toggles]: toggled(choices[offer.toggles], typed) } : choices;
