import { WEEKDAY_NAMES } from "@/services/records/ruleSet";
import { wallMinutes } from "@/services/time/clockTime";
import { useClockText } from "./useToday";

interface Timed {
  from: number;
  to: number;
}

/** Words for when a block is, by the device's clock setting. */
export function useBlockText() {
  const clockText = useClockText();
  const weekdayOf = ({ from }: Pick<Timed, "from">) => WEEKDAY_NAMES[new Date(from).getDay()] ?? "";
  const timesOf = ({ from, to }: Timed) => `${clockText(wallMinutes(from))} – ${clockText(wallMinutes(to))}`;
  return {
    timesOf,
    whenOf: (timedBlock: Timed) => `${weekdayOf(timedBlock)} ${timesOf(timedBlock)}`,
    startOf: (timedBlock: Pick<Timed, "from">) =>
      `${weekdayOf(timedBlock).slice(0, 3)} ${clockText(wallMinutes(timedBlock.from))}`,
  };
}
