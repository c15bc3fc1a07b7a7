import { type Data, DATA_KEYS } from "@/services/records/data";
import { groupBy } from "@/services/utils/lists";
import { schemaOf } from "./checkData";
import type { RawPage } from "./rawData";
import { type Fields, isFields } from "./salvage";

/** A record as it was stored, or without `fields` a gap, where about `count` records were. */
export interface Found {
  collection: keyof Data;
  isLoose: boolean;
  fields?: Fields;
  count?: number;
}

/** Makes the guess at a record's collection: the one whose field names differ least from the record's. */
function collectionGuesser() {
  const shapes = DATA_KEYS.map((collection) => {
    const { shape } = schemaOf(collection);
    const needed = Object.entries(shape).flatMap(([name, field]) =>
      field.safeParse(undefined).error ? name : [],
    );
    return { collection, shape, needed };
  });
  return (fields: Fields): keyof Data => {
    const names = Object.keys(fields);
    const misfits = shapes.map(
      ({ shape, needed }) =>
        names.filter((name) => !(name in shape)).length + needed.filter((name) => !(name in fields)).length,
    );
    return shapes[misfits.indexOf(Math.min(...misfits))]!.collection;
  };
}

/** Sorts what the pages hold into collections. `unknownPages` counts those of which nothing at all is known. */
export function sortRecords(rawPages: RawPage[], hasIndex: boolean) {
  const guess = collectionGuesser();
  // Beside an index, a loose page is out of date, unless the index has lost track of a page of its kind.
  const incomplete = new Set(rawPages.filter((page) => page.isMissing).map((page) => page.collection));
  const pages = rawPages
    .map((page) => {
      if (page.collection) return page;
      const votes = [...groupBy(page.records.filter(isFields).slice(0, 3), guess)];
      return { ...page, collection: votes.sort(([, a], [, b]) => weightOf(b) - weightOf(a))[0]?.[0] };
    })
    .filter((page) => !hasIndex || !page.isLoose || incomplete.has(page.collection));

  /** A page that is cut short is taken to have been as long as the whole ones of its collection. */
  function estimateLost({ collection, records }: RawPage) {
    const whole = pages.filter((page) => page.collection === collection && !page.gap);
    const lost = whole.reduce((sum, page) => sum + page.records.length, 0) / whole.length - records.length;
    return lost >= 1 ? Math.round(lost) : undefined;
  }

  const found = pages.flatMap((page): Found[] => {
    const { collection, isLoose, records, gap } = page;
    if (!collection) return [];
    const items = records.map((record): Found => ({
      collection,
      isLoose,
      fields: isFields(record) ? record : {},
    }));
    if (gap) items.splice(gap.at, 0, { collection, isLoose, count: gap.count ?? estimateLost(page) });
    return items;
  });
  return {
    collections: groupBy(found, ({ collection }) => collection),
    unknownPages: pages.filter((page) => !page.collection).length,
    indexDamaged: !hasIndex || pages.some((page) => page.isLoose),
  };
}

/** A record that has lost its fields has little say in what its page is. */
const weightOf = (records: Fields[]) => records.flatMap(Object.keys).length;
