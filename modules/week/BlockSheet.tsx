import { useState } from "react";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/ErrorText";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Inline } from "@/components/ui/Stack";
import { useApp } from "@/hooks/useApp";
import { useBlockText } from "@/hooks/useBlockText";
import { usePerform } from "@/hooks/usePerform";
import { useStartAndFinish } from "@/hooks/useStartAndFinish";
import { setBlockStatus } from "@/services/done/editCompletions";
import { swapBlock, swapChoices } from "@/services/planner/swap";
import { capitalized } from "@/services/text/wording";
import type { ShownBlock } from "./useWeekState";

export function BlockSheet({ timedBlock, onClose }: { timedBlock: ShownBlock; onClose: () => void }) {
  const { database, clock } = useApp();
  const perform = usePerform();
  const { finish } = useStartAndFinish();
  const { whenOf } = useBlockText();
  const [swapError, setSwapError] = useState<string>();
  const { appearance, block, plan } = timedBlock;
  const isDraft = plan.status === "draft";

  const mark = (status: "planned" | "skipped") => () => {
    perform(setBlockStatus, { id: block.id, status }, `${capitalized(status)}: ${appearance.name}`);
    onClose();
  };

  function swap() {
    const { error } = swapChoices(database.state.getState().data, timedBlock, { now: clock.now() });
    setSwapError(error);
    if (!error) perform(swapBlock, { blockId: block.id }, `Swapped out ${appearance.name}`);
  }

  return (
    <Sheet title={whenOf(timedBlock)} onClose={onClose}>
      <Row
        flat
        title={appearance.name}
        detail={isDraft ? "Accept the plan to tick it off" : capitalized(block.status)}
        leading={<ActivityBadge of={appearance} size={52} />}
      />
      <ErrorText message={swapError} />
      {!isDraft && block.status === "planned" && (
        <Button
          kind="main"
          label="Mark done"
          icon="check"
          onPress={() => finish({ activityId: block.activityId, blockId: block.id }, onClose)}
        />
      )}
      <Inline wrap>
        {block.status === "done" && (
          <Button grow label="Mark not done" icon="rotate-ccw" onPress={mark("planned")} />
        )}
        {block.status === "skipped" && (
          <Button grow label="Unskip" icon="rotate-ccw" onPress={mark("planned")} />
        )}
        {!isDraft && block.status === "planned" && (
          <Button grow label="Skip" icon="skip-forward" onPress={mark("skipped")} />
        )}
        {block.status !== "done" && <Button grow kind="gold" label="Swap" icon="shuffle" onPress={swap} />}
      </Inline>
    </Sheet>
  );
}
