import { useEffect } from "react";
import { useStore } from "zustand";
import { copiesAmong, type CopyKind, type KeptFile, ofKind } from "@/services/storage/keptFiles";
import { wallMinutes } from "@/services/time/clockTime";
import { dayOf, formatDay } from "@/services/time/days";
import { useApp } from "./useApp";
import { useClockText } from "./useToday";

const OCCASIONS: Record<CopyKind, string> = {
  daily: "Daily copy",
  "before-import": "Before an import",
  "before-restore": "Before a restore",
};

/** What is kept outside the main store, the newest first, each with its date in words. */
export function useKeptFiles() {
  const { keptFiles, notices } = useApp();
  const files = useStore(keptFiles.state, (state) => state.files);
  const clockText = useClockText();
  const dateOf = ({ at }: KeptFile) => `${formatDay(dayOf(at), "D MMM YYYY")}, ${clockText(wallMinutes(at))}`;

  useEffect(() => {
    void notices.attempt("The safety copies could not be listed", keptFiles.list);
  }, [keptFiles, notices]);

  return {
    copies: copiesAmong(files).map((copy) => ({
      ...copy,
      date: dateOf(copy),
      occasion: OCCASIONS[copy.kind],
    })),
    originals: ofKind(files, "damaged").map((original) => ({ ...original, date: dateOf(original) })),
    reportName: ofKind(files, "repair-report")[0]?.name,
  };
}

export type DatedCopy = ReturnType<typeof useKeptFiles>["copies"][number];
