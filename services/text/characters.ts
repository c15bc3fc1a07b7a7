// Hermes has no Intl.Segmenter. This keeps flags, skin tones, joined emoji and accents whole.
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;

/** Splits text into the characters that a reader would count. */
export const charactersOf = (text: string): string[] => text.match(CHARACTER) ?? [];

/** Nothing of it can be seen. */
export const isBlank = (text: string): boolean => /^[\s\p{Default_Ignorable_Code_Point}]*$/u.test(text);

// The longest emoji takes 15 code units; text that is longer still is refused without being split.
const LONGEST_CHARACTER = 16;

export const fitsIn = (text: string, limit: number): boolean =>
  text.length <= limit || (text.length <= limit * LONGEST_CHARACTER && charactersOf(text).length <= limit);

/** Cuts text to `limit` characters, the last of them an ellipsis. */
export function shorten(text: string, limit: number): string {
  if (fitsIn(text, limit)) return text;
  const kept = charactersOf(text.slice(0, limit * LONGEST_CHARACTER)).slice(0, limit - 1);
  return `${kept.join("").trimEnd()}…`;
}
