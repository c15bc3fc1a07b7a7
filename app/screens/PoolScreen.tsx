import { type RouteProp, useRoute } from "@react-navigation/native";
import { OddsList } from "@/components/OddsList";
import { Button } from "@/components/ui/Button";
import { EmptyPanel } from "@/components/ui/EmptyPanel";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useSelected } from "@/hooks/useData";
import { type ActivitiesRoutes, useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { PoolHead } from "@/modules/pools/PoolHead";
import { usePoolSummaries } from "@/modules/pools/usePoolSummaries";
import { useQuickAdd } from "@/modules/pools/useQuickAdd";
import { changeDevice } from "@/services/records/data";

export function PoolScreen() {
  const go = useGo();
  const perform = usePerform();
  const { poolId } = useRoute<RouteProp<ActivitiesRoutes, "Pool">>().params;
  const pool = useSelected(({ pools }) => pools.find(({ id }) => id === poolId));
  const quickAdd = useQuickAdd(poolId);
  const summaryOf = usePoolSummaries();
  const summary = summaryOf(poolId);

  function spin() {
    // A name that was typed but not entered goes on the wheel too.
    if (quickAdd.isPending && !quickAdd.add()) return;
    perform(changeDevice, { poolId });
    go.spin();
  }

  if (!pool) {
    return (
      <Screen>
        <Header eyebrow="Areas of life" title="Pool" onBack={go.back} />
        <EmptyPanel title="This pool is gone" message="Its activities are still in your list.">
          <Button kind="main" label="See your activities" onPress={() => go.activities()} />
        </EmptyPanel>
      </Screen>
    );
  }
  return (
    <Screen
      fixed
      footer={summary.odds.length > 0 && <Button kind="main" label="Spin this pool" onPress={spin} />}
    >
      <OddsList
        odds={summary.odds}
        header={<PoolHead pool={pool} summary={summary} quickAdd={quickAdd} />}
        empty={
          <EmptyPanel
            title="An empty wheel"
            message="Type a name, press enter, then type the next. Two make a wheel."
          />
        }
      />
    </Screen>
  );
}
