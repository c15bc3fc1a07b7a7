import { useState } from "react";
import { Sunburst } from "@/components/art/Ornaments";
import { RoundButton } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { Stack } from "@/components/ui/Stack";
import { useLargeText } from "@/hooks/useTheme";
import { BlockedCard } from "@/modules/spin/BlockedCard";
import { CustomizeSheet } from "@/modules/spin/CustomizeSheet";
import { PoolSelector } from "@/modules/spin/PoolSelector";
import { ResultCard } from "@/modules/spin/ResultCard";
import { Stage } from "@/modules/spin/Stage";
import { StreakPill } from "@/modules/spin/StreakPill";
import { TAP_FORCE } from "@/modules/spin/useLever";
import { useSpinState } from "@/modules/spin/useSpinState";
import { ActiveFilters, WheelCaption } from "@/modules/spin/WheelCaption";

export function SpinScreen() {
  const state = useSpinState();
  const largeText = useLargeText();
  const [customizing, setCustomizing] = useState(false);
  const { activeSpin, pool, odds } = state;

  const blocked = state.isBlocked && <BlockedCard state={state} />;
  const result = activeSpin?.phase === "result" && (
    <ResultCard
      activeSpin={activeSpin}
      onStart={state.start}
      onDone={state.finish}
      onRespin={() => state.pull(TAP_FORCE)}
      onClose={state.dismiss}
    />
  );

  return (
    <Screen backdrop={<Sunburst />} anchored={result} footer={!largeText && blocked}>
      <Stack gap="sm" style={{ flexGrow: 1 }}>
        {/* In the dark, the stage's spotlight reaches up behind these. */}
        <Stack gap="sm" style={{ zIndex: 1 }}>
          <Header eyebrow="What next?" title="Spin">
            <StreakPill celebrating={state.celebrating} />
            <RoundButton label="Customize wheel" icon="sliders" onPress={() => setCustomizing(true)} />
          </Header>
          {pool && <PoolSelector chosenId={pool.id} byPool={state.byPool} onChoose={state.choosePool} />}
        </Stack>
        <Stage state={state} />
        <Stack gap="none">
          <ActiveFilters />
          {!state.isBlocked && <WheelCaption count={state.segments.length} odds={odds} />}
        </Stack>
        {largeText && blocked}
      </Stack>
      {customizing && <CustomizeSheet odds={odds} onClose={() => setCustomizing(false)} />}
    </Screen>
  );
}
