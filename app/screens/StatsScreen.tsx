import { useDeferredValue, useState } from "react";
import { CompletionSheet } from "@/components/CompletionSheet";
import { Button } from "@/components/ui/Button";
import { EmptyPanel } from "@/components/ui/EmptyPanel";
import { SearchField } from "@/components/ui/Field";
import { Header } from "@/components/ui/Header";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { Segmented } from "@/components/ui/Segmented";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useGo } from "@/hooks/useGo";
import { HistoryFilters } from "@/modules/stats/HistoryFilters";
import { HistoryRow } from "@/modules/stats/HistoryRow";
import { Insights } from "@/modules/stats/Insights";
import { LogDoneButton } from "@/modules/stats/LogDoneButton";
import { PeriodCard } from "@/modules/stats/PeriodCard";
import { StreakTiles } from "@/modules/stats/StreakTiles";
import { Targets } from "@/modules/stats/Targets";
import { TimePie } from "@/modules/stats/TimePie";
import { TopActivities } from "@/modules/stats/TopActivities";
import { useStatsState } from "@/modules/stats/useStatsState";
import type { Completion } from "@/services/records/history";

const PERIODS = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "all", label: "All" },
] as const;

export function StatsScreen() {
  const go = useGo();
  const state = useStatsState();
  const [edited, setEdited] = useState<Completion>();
  const { stats, isEmpty, period } = state;
  // What lies below the fold is drawn a moment after the rest.
  const drawsAll = useDeferredValue(true, false);
  const hasAny = drawsAll && stats.completions.length > 0;

  const progress = (
    <>
      <PeriodCard state={state} />
      <Targets
        week={state.week}
        title={period === "week" && state.periodsBack > 0 ? "That week's targets" : "This week's targets"}
      />
      {drawsAll && <Insights />}
    </>
  );
  const breakdown = (
    <>
      <TimePie stats={stats} />
      <TopActivities stats={stats} />
    </>
  );
  const header = (
    <Stack>
      <Header eyebrow="How it's going" title="Stats">
        <LogDoneButton />
      </Header>
      <StreakTiles />
      {isEmpty ? (
        <EmptyPanel
          mood="asleep"
          title="Nothing done yet"
          message="Mark something done, and your charts and history start here."
        >
          <Button kind="main" label="Go to the wheel" onPress={go.spin} />
        </EmptyPanel>
      ) : (
        <>
          <Segmented label="Period" options={PERIODS} value={period} onChange={state.setPeriod} />
          <TwoColumns first={progress} second={hasAny && breakdown} />
        </>
      )}
      {isEmpty && <Insights />}
      {hasAny && (
        <>
          <Text variant="heading" level={2}>
            History
          </Text>
          <SearchField label="Search the history" value={state.query} onChangeText={state.setQuery} />
          <HistoryFilters filters={state.filters} onChoose={state.choose} />
        </>
      )}
    </Stack>
  );

  return (
    <Screen wide fixed>
      <List
        data={hasAny ? state.history : []}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          hasAny ? <Text tone="muted">Nothing in this period matches the filters.</Text> : null
        }
        renderItem={({ item }) => <HistoryRow completion={item} onEdit={setEdited} />}
      />
      {edited && (
        <CompletionSheet
          completion={edited}
          onOpenHistory={go.history}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Screen>
  );
}
