import { undoChange } from "@/services/records/applyDiff";
import type { Change, Data } from "@/services/records/data";
import { useApp } from "./useApp";

/** Returns `perform`, which applies a change and gives the new data. With `undoText`, the undo bar offers to take it back. */
export function usePerform() {
  const { database, notices } = useApp();

  return function perform<Input>(
    change: Change<Input>,
    input: Input,
    undoText?: string | ((after: Data) => string),
  ): Data {
    const before = database.state.getState().data;
    const after = database.perform(change, input);
    if (undoText && after !== before) {
      notices.offerUndo(typeof undoText === "string" ? undoText : undoText(after), () =>
        database.perform(undoChange, { before, after }),
      );
    }
    return after;
  };
}
