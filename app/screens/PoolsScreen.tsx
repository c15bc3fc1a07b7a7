import { useState } from "react";
import { BulkSheet } from "@/components/BulkSheet";
import { PoolNameDialog } from "@/components/PoolNameDialog";
import { LinkBanner } from "@/components/ui/Banner";
import { RoundButton } from "@/components/ui/Button";
import { SearchField } from "@/components/ui/Field";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useData } from "@/hooks/useData";
import { useGo } from "@/hooks/useGo";
import { useLargeText } from "@/hooks/useTheme";
import { PoolGrid } from "@/modules/pools/PoolGrid";
import { isInNoPool } from "@/services/activities/editActivities";
import { inOrder } from "@/services/pools/order";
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

  const notice = unsorted.length > 0 && (
    <LinkBanner
      text={`${counted(unsorted.length, "activity is", "activities are")} in no pool`}
      action="Sort them"
      onPress={() => setOpen("sort")}
    />
  );

  return (
    <Screen footer={!largeText && notice}>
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
      <PoolGrid pools={inOrder(pools)} query={query ?? ""} onNew={() => setOpen("new")} />
      {open === "new" && <PoolNameDialog onCreated={() => setQuery(undefined)} onClose={close} />}
      {open === "sort" && <BulkSheet sorting title="In no pool" activities={unsorted} onClose={close} />}
    </Screen>
  );
}
