import { RoundButton } from "@/components/ui/Button";
import { useStartAndFinish } from "@/hooks/useStartAndFinish";
import type { CurrentOrNextBlock } from "@/services/planner/currentBlock";

/** Start and Done, for a block that has begun. */
export function TicketActions({ of: { activityId, block } }: { of: CurrentOrNextBlock }) {
  const { start, finish } = useStartAndFinish();
  const origin = { activityId, blockId: block.id };
  return (
    <>
      <RoundButton kind="main" label="Start" icon="play" onPress={() => start(origin)} />
      <RoundButton kind="gold" label="Done" icon="check" onPress={() => finish(origin)} />
    </>
  );
}
