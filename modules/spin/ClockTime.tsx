import { useClockText } from "@/hooks/useToday";
import { wallMinutes } from "@/services/time/clockTime";

export function ClockTime({ at }: { at: number }) {
  return useClockText()(wallMinutes(at));
}
