import type { ViewInstance } from "react-native";

/** A phone's keyboard and screen reader go by where a row is drawn. */
export function putInOrder(_row: ViewInstance | null, _index: number) {}
