/** Going through upper case folds "ß" and a final sigma too. */
export const caseFolded = (text: string): string =>
  text.normalize("NFKC").trim().toLowerCase().toUpperCase().toLowerCase().normalize("NFKC");

export const singleSpaced = (text: string): string => text.replace(/\s+/g, " ").trim();

// Tag characters spell out flags such as Scotland's, so they stay.
const INVISIBLE = /(?!\u200C|\u200D|[\u{E0020}-\u{E007F}])\p{Default_Ignorable_Code_Point}/gu;
// A joiner changes the look of emoji and of scripts such as Persian, but not of Latin letters or a word's edge.
const IDLE_JOINERS = /(?<=^|[\s!-\u024F])[\u200C\u200D]+|[\u200C\u200D]+(?=$|[\s!-\u024F])/g;

/** Two names with one key are the same name. What cannot be seen makes no difference. */
export const nameKey = (name: string): string =>
  singleSpaced(caseFolded(name.replace(INVISIBLE, "").replace(IDLE_JOINERS, "")));

/** Text as a search sees it: without case or accents. */
export const searchKey = (text: string): string =>
  nameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");

/** The record of that name, if there is one. */
export function findNamed<T extends { name: string }>(records: readonly T[], name: string): T | undefined {
  const key = nameKey(name);
  return records.find((record) => nameKey(record.name) === key);
}
