import { useState } from "react";
import { View } from "react-native";
import { later } from "@/app/later";
import { Sunburst } from "@/components/art/Ornaments";
import { RoundButton } from "@/components/ui/Button";
import { FilterChip } from "@/components/ui/Chip";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { Stack } from "@/components/ui/Stack";
import { space } from "@/constants/layout";
import { useLargeText } from "@/hooks/useTheme";
import { BlockedCard } from "@/modules/spin/BlockedCard";
import { NowTicket } from "@/modules/spin/NowTicket";
import { PoolSelector } from "@/modules/spin/PoolSelector";
import { ResultCard } from "@/modules/spin/ResultCard";
import { Stage } from "@/modules/spin/Stage";
import { LEAST_ABOVE_CARD } from "@/modules/spin/stageLayout";
import { StreakPill } from "@/modules/spin/StreakPill";
import { TAP_FORCE } from "@/modules/spin/useLever";
import { useSpinState } from "@/modules/spin/useSpinState";
import { ActiveSettings, WheelCaption } from "@/modules/spin/WheelCaption";
import { filterText } from "@/services/wheel/filter";

const CustomizeSheet = later("CustomizeSheet");
const FilterSheet = later("FilterSheet");

export function SpinScreen() {
  const state = useSpinState();
  const largeText = useLargeText();
  const [sheet, setSheet] = useState<"customize" | "filter">();
  const [floatingTop, setFloatingTop] = useState(Infinity);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [ticketHeight, setTicketHeight] = useState(0);
  const { activeSpin, pool, odds, filter } = state;
  const activeFilter = filterText(filter);
  const filterLabel = activeFilter ?? "Anything";
  const closeSheet = () => setSheet(undefined);

  // Where the card leaves the wheel too little room, the wheel takes the header's.
  const displacesHeader = activeSpin?.phase === "result" && floatingTop < headerHeight + LEAST_ABOVE_CARD;
  const blocked = state.isBlocked && <BlockedCard state={state} />;
  const result = activeSpin?.phase === "result" && (
    <ResultCard
      activeSpin={activeSpin}
      level={displacesHeader ? 1 : 2}
      onStart={state.start}
      onDone={state.finish}
      onRespin={() => state.pull(TAP_FORCE)}
      onNotToday={() => state.sitOutWinner(TAP_FORCE)}
      onClose={state.dismiss}
    />
  );
  // Lifts the undo bar clear of the ticket.
  const overTicket = ticketHeight > 0 && (
    <View style={{ height: ticketHeight - space.sm, pointerEvents: "none" }} />
  );

  return (
    <Screen
      backdrop={<Sunburst />}
      floating={result || overTicket}
      onFloatingTop={setFloatingTop}
      footer={!largeText && blocked}
    >
      <Stack gap="sm" style={{ flexGrow: 1, marginBottom: -space.md }}>
        {/* In the dark, the stage's spotlight reaches up behind these. */}
        <Stack
          gap="sm"
          style={{ zIndex: 1, display: displacesHeader ? "none" : "flex" }}
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeaderHeight(layout.height)}
        >
          <Header eyebrow="What next?" title="Spin">
            <StreakPill celebrating={state.celebrating} />
            <RoundButton label="Customize wheel" icon="sliders" onPress={() => setSheet("customize")} />
          </Header>
          {pool && <PoolSelector chosenId={pool.id} byPool={state.byPool} onChoose={state.choosePool} />}
        </Stack>
        <Stage state={state} cardTop={result ? floatingTop : undefined} />
        {(!state.isBlocked || activeFilter) && (
          <FilterChip
            label={filterLabel}
            name={`Wheel filter: ${filterLabel}`}
            onPress={() => setSheet("filter")}
            onClear={activeFilter ? state.clearFilter : undefined}
          />
        )}
        <Stack gap="none">
          {!state.isBlocked && <ActiveSettings />}
          {!state.isBlocked && <WheelCaption count={state.segments.length} odds={odds} />}
          <View onLayout={({ nativeEvent }) => setTicketHeight(nativeEvent.layout.height)}>
            <NowTicket hidden={!!activeSpin} />
          </View>
        </Stack>
        {largeText && blocked}
      </Stack>
      {sheet === "customize" && <CustomizeSheet odds={odds} onClose={closeSheet} />}
      {sheet === "filter" && (
        <FilterSheet filter={filter} activities={state.activities} onClose={closeSheet} />
      )}
    </Screen>
  );
}
