import { useState } from "react";
import { BulkSheet } from "@/components/BulkSheet";
import { PoolNameDialog } from "@/components/PoolNameDialog";
import { LinkBanner } from "@/components/ui/Banner";
import { RoundButton } from "@/components/ui/Button";
import { SearchField } from "@/components/ui/Field";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useData } from "@/hooks/useData";
import { useGo } from "@/hooks/useGo";
import { useLargeText } from "@/hooks/useTheme";
import { PoolGrid } from "@/modules/pools/PoolGrid";
import { isInNoPool } from "@/services/activities/editActivities";
import { inOrder } from "@/services/pools/order";
import { searchKey } from "@/services/text/matching";
import { counted } from "@/services/text/wording";

export function PoolsScreen() {
  const go = useGo();
  const largeText = useLargeText();
  const { pools, activities } = useData("pools", "activities");
  const [query, setQuery] = useState<string>();
  const [open, setOpen] = useState<"new" | "sort">();
  const close = () => setOpen(undefined);
  const unsorted = activities.filter(isInNoPool);
  const isSearching = query !== undefined;
  const ordered = inOrder(pools);
  const shown = ordered.filter(({ name }) => searchKey(name).includes(searchKey(query ?? "")));

  const notice = unsorted.length > 0 && (
    <LinkBanner
      text={`${counted(unsorted.length, "activity is", "activities are")} in no pool`}
      action="Sort them"
      onPress={() => setOpen("sort")}
    />
  );

  const header = (
    <Stack>
      <Header eyebrow="Areas of life" title="Pools" onBack={go.back}>
        <RoundButton
          label={isSearching ? "Stop searching" : "Search"}
          icon={isSearching ? "x" : "search"}
          onPress={() => setQuery(isSearching ? undefined : "")}
        />
      </Header>
      {isSearching && <SearchField label="Search pools" autoFocus value={query} onChangeText={setQuery} />}
      {pools.length === 0 && (
        <Text tone="muted">A pool is a wheel of its own, such as Study, Chores or Evening.</Text>
      )}
      {largeText && notice}
      {shown.length === 0 && pools.length > 0 && <Text tone="muted">No pool matches that.</Text>}
    </Stack>
  );

  return (
    <Screen fixed footer={!largeText && notice}>
      <PoolGrid header={header} pools={ordered} shown={shown} onNew={() => setOpen("new")} />
      {open === "new" && <PoolNameDialog onCreated={() => setQuery(undefined)} onClose={close} />}
      {open === "sort" && <BulkSheet sorting title="In no pool" activities={unsorted} onClose={close} />}
    </Screen>
  );
}
