import { useSelected } from "@/hooks/useData";
import { useToday } from "@/hooks/useToday";
import type { ReadingContext } from "@/services/pools/typedLine";
import { currentBlockMinutes } from "@/services/records/data";

export function useReadingContext(): ReadingContext {
  const today = useToday();
  const blockMinutes = useSelected(currentBlockMinutes);
  return { today, blockMinutes };
}
