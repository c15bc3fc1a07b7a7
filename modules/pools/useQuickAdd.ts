import { useState } from "react";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { addNamesToPool } from "@/services/pools/addNames";
import { hasSeveralLines } from "@/services/pools/pastedList";
import { checkEntry } from "@/services/pools/quickAdd";
import { asTyped, readLine, understoodIn } from "@/services/pools/typedLine";
import { useReadingContext } from "./useReadingContext";

interface Typed {
  text: string;
  isKept?: boolean;
  error?: string;
  /** Several lines, which go to the preview. */
  pastedList?: string;
}

const EMPTY: Typed = { text: "" };

/** The line being typed on a pool's page. */
export function useQuickAdd(poolId: string) {
  const { analytics } = useApp();
  const data = useData("activities", "pools");
  const context = useReadingContext();
  const perform = usePerform();
  const [typed, setTyped] = useState(EMPTY);
  const [literal, read] = [asTyped(typed.text), readLine(typed.text, context)];
  const entry = typed.isKept ? literal : read;
  const { error, sharing } = checkEntry(data, poolId, entry);

  /** Returns whether the line was taken. If not, `error` says why. */
  function add(separate: boolean): boolean {
    setTyped(error ? { ...typed, error } : EMPTY);
    if (error) return false;
    const undoText = sharing && !separate ? `${entry.name} joined this pool` : undefined;
    perform(addNamesToPool, { poolId, names: [entry], separate }, undoText);
    analytics.track("activity_added");
    return true;
  }

  function type(text: string) {
    if (hasSeveralLines(text)) setTyped({ ...EMPTY, pastedList: text });
    else setTyped({ text: text.replace(/[\r\n]/g, ""), isKept: typed.isKept && text !== "" });
  }

  return {
    ...typed,
    sharing,
    name: entry.name,
    understood: understoodIn(entry, context.today),
    /** Reading it gives another name than was typed. */
    isReadable: read.name !== literal.name,
    /** Typed, and neither added nor refused yet. */
    isPending: literal.name !== "" && !typed.error,
    type,
    toggleKept: () => setTyped({ text: typed.text, isKept: !typed.isKept }),
    clear: () => setTyped(EMPTY),
    add: () => add(false),
    addSeparate: () => add(true),
  };
}

export type QuickAddState = ReturnType<typeof useQuickAdd>;
