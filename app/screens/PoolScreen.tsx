import { type RouteProp, useRoute } from "@react-navigation/native";
import { OddsList } from "@/components/OddsList";
import { Button } from "@/components/ui/Button";
import { EmptyPanel } from "@/components/ui/EmptyPanel";
import { Fab } from "@/components/ui/Fab";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useSelected } from "@/hooks/useData";
import { type ActivitiesRoutes, useGo } from "@/hooks/useGo";
import { PoolHead } from "@/modules/pools/PoolHead";
import { usePoolSummaries } from "@/modules/pools/usePoolSummaries";

export function PoolScreen() {
  const go = useGo();
  const { poolId } = useRoute<RouteProp<ActivitiesRoutes, "Pool">>().params;
  const pool = useSelected(({ pools }) => pools.find(({ id }) => id === poolId));
  const summaryOf = usePoolSummaries();
  const summary = summaryOf(poolId);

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
    <Screen fixed floating={<Fab label="Add activity" onPress={() => go.editor({ poolId })} />}>
      <OddsList
        odds={summary.odds}
        header={<PoolHead pool={pool} summary={summary} />}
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
