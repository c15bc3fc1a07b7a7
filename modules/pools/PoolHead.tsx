import { useState } from "react";
import { MiniWheel } from "@/components/art/MiniWheel";
import { BulkSheet } from "@/components/BulkSheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip, ChipStrip } from "@/components/ui/Chip";
import { Header } from "@/components/ui/Header";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { space } from "@/constants/layout";
import { useApp } from "@/hooks/useApp";
import { useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import type { PoolSummary } from "@/services/pools/summary";
import type { Pool } from "@/services/records/activity";
import { changeDevice } from "@/services/records/data";
import { minutesText } from "@/services/text/wording";
import { makesAWheel } from "@/services/wheel/odds";
import { AddExistingSheet } from "./AddExistingSheet";
import { PasteSheet } from "./PasteSheet";
import { PoolOptions } from "./PoolOptions";
import { QuickAdd } from "./QuickAdd";
import { useQuickAdd } from "./useQuickAdd";

/** The top of a pool's page: the ways to fill it, and how it stands. */
export function PoolHead({ pool, summary }: { pool: Pool; summary: PoolSummary }) {
  const { database } = useApp();
  const go = useGo();
  const quickAdd = useQuickAdd(pool.id);
  const perform = usePerform();
  const [sheet, setSheet] = useState<"paste" | "existing" | "select">();
  const shared = { poolId: pool.id, onClose: () => setSheet(undefined) };
  const members = summary.odds.map(({ activity }) => activity);

  const isDeleted = () => !database.state.getState().data.pools.some(({ id }) => id === pool.id);

  function spin() {
    // A name that was typed but not entered goes on the wheel too.
    if (quickAdd.isPending && !quickAdd.add()) return;
    perform(changeDevice, { poolId: pool.id });
    go.spin();
  }

  return (
    <Stack>
      <Header eyebrow="Pool" title={pool.name} onBack={go.back}>
        <PoolOptions round pool={pool} onDeleted={go.back} />
      </Header>
      <QuickAdd state={quickAdd} autoFocus={!makesAWheel(members.length)} />
      <ChipStrip>
        <Chip label="Paste a list" onPress={() => setSheet("paste")} />
        <Chip label="Add existing" onPress={() => setSheet("existing")} />
        {members.length > 0 && <Chip label="Select" onPress={() => setSheet("select")} />}
      </ChipStrip>
      {members.length > 0 && (
        <Card style={{ padding: space.md, gap: space.xs }}>
          <Row
            flat
            title={`${summary.canSpin} of ${summary.colors.length} can spin`}
            detail={`${summary.doneCount} done this week · ${minutesText(summary.doneMinutes)}`}
            leading={<MiniWheel colors={summary.colors} size={52} />}
          />
          <Button kind="main" label="Spin this pool" icon="target" onPress={spin} />
        </Card>
      )}
      <LeaveGuard edited={quickAdd.isPending} isSaved={isDeleted} />
      {sheet === "paste" && <PasteSheet {...shared} />}
      {sheet === "existing" && <AddExistingSheet {...shared} />}
      {sheet === "select" && <BulkSheet title="Select activities" activities={members} {...shared} />}
    </Stack>
  );
}
