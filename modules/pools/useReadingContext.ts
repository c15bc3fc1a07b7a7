import { useCountingDay } from "@/hooks/useCountingDay";
import { useSelected } from "@/hooks/useData";
import type { ReadingContext } from "@/services/pools/typedLine";
import { currentBlockMinutes } from "@/services/records/data";

export function useReadingContext(): ReadingContext {
  const today = useCountingDay();
  const blockMinutes = useSelected(currentBlockMinutes);
  return { today, blockMinutes };
}
