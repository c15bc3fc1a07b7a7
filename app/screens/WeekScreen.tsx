import { useState } from "react";
import { LinkBanner, Warning } from "@/components/ui/Banner";
import { Button, RoundButton } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useGo } from "@/hooks/useGo";
import { CalendarStatus } from "@/modules/calendar/CalendarStatus";
import { ExportSheet } from "@/modules/calendar/ExportSheet";
import { BlockSheet } from "@/modules/week/BlockSheet";
import { DayStrip } from "@/modules/week/DayStrip";
import { NoPlan } from "@/modules/week/NoPlan";
import { useWeekGrid } from "@/modules/week/useWeekGrid";
import { useWeekState } from "@/modules/week/useWeekState";
import { WeekGrid } from "@/modules/week/WeekGrid";
import { WeekSwitcher } from "@/modules/week/WeekSwitcher";
import { weekText } from "@/services/time/days";

export function WeekScreen() {
  const go = useGo();
  const state = useWeekState();
  const { week, timedBlocks, hasPlan, isPreview } = state;
  const grid = useWeekGrid(week, timedBlocks);
  const [open, setOpen] = useState<"regenerate" | "export">();
  const [blockId, setBlockId] = useState<string>();
  const close = () => setOpen(undefined);
  const openBlock = timedBlocks.find(({ block }) => block.id === blockId);

  function regenerate() {
    close();
    state.generate(week);
  }

  const decision = isPreview && (
    <>
      {state.replacesPlan && state.canAccept && (
        <Text variant="label" center>
          Replace the accepted plan? Done blocks stay.
        </Text>
      )}
      <Inline wrap>
        <Button grow label="Regenerate" onPress={regenerate} />
        <Button
          grow
          kind="main"
          label="Accept"
          icon="check"
          disabled={!state.canAccept}
          onPress={state.accept}
        />
      </Inline>
    </>
  );

  return (
    <Screen footer={decision} stickyIndex={1}>
      <Stack>
        <Header eyebrow={weekText(week)} title={isPreview ? "Preview" : "Week"}>
          {isPreview && <RoundButton label="Discard preview" icon="trash-2" onPress={state.discard} />}
          {hasPlan && !isPreview && (
            <RoundButton
              label="Regenerate"
              icon="refresh-cw"
              disabled={state.weeksAhead < 0}
              onPress={() => setOpen("regenerate")}
            />
          )}
          {(hasPlan || state.hasRules) && (
            <RoundButton label="Rules" icon="sliders" onPress={() => go.rules(state.weeksAhead)} />
          )}
          {hasPlan && (
            <RoundButton label="Export to calendar" icon="share" onPress={() => setOpen("export")} />
          )}
        </Header>
        <WeekSwitcher state={state} />
        {state.whyNextWeek && (
          <Text variant="caption" tone="muted" center>
            {state.whyNextWeek}
          </Text>
        )}
        {state.hasWaitingDraft && (
          <LinkBanner text="A preview is waiting" action="Open" onPress={state.openDraft} />
        )}
        {!isPreview && <CalendarStatus week={week} hasPlan={hasPlan} onExport={() => setOpen("export")} />}
        {state.missing.length > 0 && (
          <Warning
            title="Required activities fall short"
            lines={state.missing.map(({ appearance, missing }) => `${appearance.name}: ${missing} missing`)}
          />
        )}
        {!hasPlan && <NoPlan state={state} />}
      </Stack>
      <Stack>{hasPlan && <DayStrip grid={grid} />}</Stack>
      {hasPlan && <WeekGrid grid={grid} onOpen={setBlockId} />}

      {open === "regenerate" && (
        <Dialog
          title="Regenerate this week?"
          message="Blocks marked done are kept. The plan changes only if you accept the new one."
          actions={[{ label: "Regenerate", onPress: regenerate }]}
          onCancel={close}
        />
      )}
      {open === "export" && isPreview && (
        <Dialog
          title="Accept this plan first?"
          message="Only an accepted plan goes to your calendar."
          actions={[{ label: "Accept and export", disabled: !state.canAccept, onPress: state.accept }]}
          onCancel={close}
        />
      )}
      {open === "export" && !isPreview && (
        <ExportSheet week={week} onOpenBlock={setBlockId} onClose={close} />
      )}
      {openBlock && <BlockSheet timedBlock={openBlock} onClose={() => setBlockId(undefined)} />}
    </Screen>
  );
}
