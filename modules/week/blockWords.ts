import type { ShownBlock } from "@/services/planner/weekView";

/** What is wrong with a block, if anything. */
export const troubleOf = ({ isMissed, clash }: ShownBlock): string | undefined =>
  isMissed ? "missed" : clash && `overlaps ${clash.title}`;

/** "planned", "missed, pinned" or "overlaps Dentist". */
export const standingOf = (shown: ShownBlock): string =>
  (troubleOf(shown) ?? shown.block.status) + (shown.block.pinned ? ", pinned" : "");
