import { useState } from "react";
import { BulkSheet } from "@/components/BulkSheet";
import { Button, RoundButton } from "@/components/ui/Button";
import { EmptyPanel } from "@/components/ui/EmptyPanel";
import { Fab } from "@/components/ui/Fab";
import { Header } from "@/components/ui/Header";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { Inline, Stack } from "@/components/ui/Stack";
import { useGo } from "@/hooks/useGo";
import { ActivityFilters } from "@/modules/activities/ActivityFilters";
import { ActivityMenu } from "@/modules/activities/ActivityMenu";
import { ActivityRow, CategoryHeading } from "@/modules/activities/ActivityRow";
import { CategoriesSheet } from "@/modules/activities/CategoriesSheet";
import { NoActivities } from "@/modules/activities/NoActivities";
import { useActivityList } from "@/modules/activities/useActivityList";
import type { Activity } from "@/services/records/activity";

export function ActivitiesScreen() {
  const go = useGo();
  const state = useActivityList();
  const [optionsFor, setOptionsFor] = useState<Activity>();
  const [sheet, setSheet] = useState<"categories" | "select">();
  const close = () => setSheet(undefined);
  const listed = state.rows.flatMap((row) => ("count" in row ? [] : row));

  const header = (
    <Stack>
      <Header eyebrow="Things to do" title="Activities">
        {listed.length > 0 && (
          <RoundButton label="Select" icon="check-square" onPress={() => setSheet("select")} />
        )}
        <RoundButton label="Categories" icon="folder" onPress={() => setSheet("categories")} />
      </Header>
      <Inline wrap>
        <Button grow label="Pools" icon="grid" onPress={go.pools} />
        <Button grow label="Quick load" icon="zap" onPress={go.templates} />
      </Inline>
      {!state.isEmpty && <ActivityFilters state={state} />}
    </Stack>
  );
  const nothingShown = (
    <EmptyPanel title="Nothing matches" message="Try another word or chip.">
      <Button label="Clear the filters" onPress={state.showAll} />
    </EmptyPanel>
  );
  const add = () => go.editor(state.filter.poolId ? { poolId: state.filter.poolId } : undefined);

  return (
    <Screen fixed floating={<Fab label="Add activity" onPress={add} />}>
      <List
        data={state.rows}
        keyExtractor={({ id }) => id}
        getItemType={(row) => ("count" in row ? "heading" : "activity")}
        ListHeaderComponent={header}
        ListEmptyComponent={state.isEmpty ? <NoActivities /> : nothingShown}
        renderItem={({ item }) =>
          "count" in item ? (
            <CategoryHeading {...item} />
          ) : (
            <ActivityRow activity={item} onOptions={setOptionsFor} />
          )
        }
      />
      {optionsFor && <ActivityMenu activity={optionsFor} onClose={() => setOptionsFor(undefined)} />}
      {sheet === "categories" && <CategoriesSheet onClose={close} />}
      {sheet === "select" && <BulkSheet title="Select activities" activities={listed} onClose={close} />}
    </Screen>
  );
}
