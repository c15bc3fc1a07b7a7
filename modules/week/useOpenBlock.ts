import { useState } from "react";
import type { WeekState } from "./useWeekState";

/** The block whose sheet is open. In a preview, an edit gives a kept block a new id; its time finds it again. */
export function useOpenBlock({ timedBlocks, isPreview }: WeekState) {
  const [asked, setAsked] = useState<{ id?: string; from?: number }>({});
  const withId = (id?: string) => timedBlocks.find(({ block }) => block.id === id);
  const open = withId(asked.id) ?? timedBlocks.find(({ from }) => isPreview && from === asked.from);
  return [open, (id?: string) => setAsked({ id, from: withId(id)?.from })] as const;
}
