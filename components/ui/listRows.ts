import type { ViewInstance } from "react-native";

/** A phone's keyboard and screen reader go by where a row is drawn. */
export function putInOrder(_row: ViewInstance | null, _index: number) {}

/** A phone scrolls best when a row's views are reused for the next item. */
export const REUSES_CONTROLS = true;
