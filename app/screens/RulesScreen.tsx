import { ResizeNotice } from "@/components/ResizeNotice";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorText } from "@/components/ui/ErrorText";
import { Header } from "@/components/ui/Header";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { Screen } from "@/components/ui/Screen";
import { ChipChoice, Segmented } from "@/components/ui/Segmented";
import { Inline } from "@/components/ui/Stack";
import { Stepper } from "@/components/ui/Stepper";
import { useGo } from "@/hooks/useGo";
import { KeepClearCard } from "@/modules/calendar/KeepClearCard";
import { AvailabilityCard } from "@/modules/rules/AvailabilityCard";
import { LostWindows } from "@/modules/rules/LostWindows";
import { PoolsCard } from "@/modules/rules/PoolsCard";
import { useRulesForm } from "@/modules/rules/useRulesForm";
import { weekdaysFrom } from "@/services/records/ruleSet";
import { blocksText } from "@/services/text/wording";
import { DAY_MINUTES } from "@/services/time/clockTime";

const BLOCK_SIZES = [
  { value: 15, label: "15 min" },
  { value: 30, label: "30 min" },
] as const;

export function RulesScreen() {
  const go = useGo();
  const form = useRulesForm();
  const { values, set } = form;
  const inBlocks = (key: "dailyCapBlocks" | "breakBlocks", max: number) => ({
    min: 0,
    max,
    value: values[key],
    hint: values[key] > 0 ? blocksText(values[key], values.blockMinutes) : "None",
    onChange: (blocks: number) => set({ [key]: blocks }),
  });
  const footer = (
    <>
      <ErrorText message={form.error} />
      <Inline wrap>
        <Button label="Save" disabled={form.isPlanning} onPress={form.save} />
        <Button
          grow
          kind="main"
          label={form.isPlanning ? "Planning…" : "Generate"}
          icon="shuffle"
          disabled={form.isPlanning}
          onPress={form.generate}
        />
      </Inline>
    </>
  );

  return (
    <Screen footer={footer}>
      <Header eyebrow="Auto-Week" title="Rules" onBack={go.tabs} />
      <AvailabilityCard rules={values} onChange={set} />
      <PoolsCard rules={values} onChange={set} />
      <KeepClearCard />
      <Card title="Blocks">
        <Segmented
          label="Block size"
          options={BLOCK_SIZES}
          value={values.blockMinutes}
          onChange={form.setBlockMinutes}
        />
        <LostWindows windows={form.lostToResize} rules={values} />
        <ResizeNotice
          resize={form.resize}
          capBlocks={values.dailyCapBlocks}
          keepMinutes={form.keepMinutes}
          onChange={form.setKeepMinutes}
        />
        <Stepper label="Daily cap" {...inBlocks("dailyCapBlocks", DAY_MINUTES / values.blockMinutes)} />
        <Stepper label="Breaks" {...inBlocks("breakBlocks", 2)} />
      </Card>
      <Card title="Week starts on">
        <ChipChoice
          label="Week starts on"
          options={weekdaysFrom(1)}
          value={values.weekStart}
          onChange={(weekStart) => set({ weekStart })}
        />
      </Card>
      <LeaveGuard edited={form.edited} isSaved={form.isSaved} />
    </Screen>
  );
}
