import { useState } from "react";
import { BulkSheet } from "@/components/BulkSheet";
import { RoundButton } from "@/components/ui/Button";
import { Chip, ChipStrip } from "@/components/ui/Chip";
import { Header } from "@/components/ui/Header";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useApp } from "@/hooks/useApp";
import { useGo } from "@/hooks/useGo";
import type { PoolSummary } from "@/services/pools/summary";
import type { Pool } from "@/services/records/activity";
import { minutesText } from "@/services/text/wording";
import { makesAWheel } from "@/services/wheel/odds";
import { AddExistingSheet } from "./AddExistingSheet";
import { PasteSheet } from "./PasteSheet";
import { PoolOptions } from "./PoolOptions";
import { QuickAdd } from "./QuickAdd";
import type { QuickAddState } from "./useQuickAdd";

interface Props {
  pool: Pool;
  summary: PoolSummary;
  quickAdd: QuickAddState;
}

/** The top of a pool's page: the ways to fill it, and how it stands. */
export function PoolHead({ pool, summary, quickAdd }: Props) {
  const { database } = useApp();
  const go = useGo();
  const [sheet, setSheet] = useState<"paste" | "existing" | "select">();
  const shared = { poolId: pool.id, onClose: () => setSheet(undefined) };
  const members = summary.odds.map(({ activity }) => activity);

  const isDeleted = () => !database.state.getState().data.pools.some(({ id }) => id === pool.id);

  return (
    <Stack>
      <Header eyebrow="Pool" title={pool.name} onBack={go.back}>
        {members.length > 0 && (
          <RoundButton label="Select" icon="check-square" onPress={() => setSheet("select")} />
        )}
        <PoolOptions round pool={pool} onDeleted={go.back} />
      </Header>
      <QuickAdd state={quickAdd} autoFocus={!makesAWheel(members.length)} />
      <ChipStrip>
        <Chip label="Paste a list" onPress={() => setSheet("paste")} />
        <Chip label="Add existing" onPress={() => setSheet("existing")} />
        <Chip label="Add activity" onPress={() => go.editor({ poolId: pool.id })} />
      </ChipStrip>
      {members.length > 0 && (
        <Inline wrap style={{ justifyContent: "space-between" }}>
          <Text
            variant="caption"
            tone="muted"
          >{`${summary.canSpin} of ${summary.colors.length} can spin`}</Text>
          <Text variant="caption" tone="muted">
            {`${summary.doneCount} done this week · ${minutesText(summary.doneMinutes)}`}
          </Text>
        </Inline>
      )}
      <LeaveGuard edited={quickAdd.isPending} isSaved={isDeleted} />
      {quickAdd.pastedList && (
        <PasteSheet poolId={pool.id} pasted={quickAdd.pastedList} onClose={quickAdd.clear} />
      )}
      {sheet === "paste" && <PasteSheet {...shared} />}
      {sheet === "existing" && <AddExistingSheet {...shared} />}
      {sheet === "select" && <BulkSheet title="Select activities" activities={members} {...shared} />}
    </Stack>
  );
}
