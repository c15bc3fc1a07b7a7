/** Going through upper case folds "ß" and a final sigma too. */
export const caseFolded = (text: string): string =>
  text.normalize("NFKC").trim().toLowerCase().toUpperCase().toLowerCase().normalize("NFKC");

export const singleSpaced = (text: string): string => text.replace(/\s+/g, " ").trim();

/** Two names with one key are the same name. */
export const nameKey = (name: string): string => singleSpaced(caseFolded(name));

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
