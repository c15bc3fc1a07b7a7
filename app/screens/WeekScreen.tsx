import { useState } from "react";
import { View } from "react-native";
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
import { ChooseSheet } from "@/modules/week/ChooseSheet";
import { DayOffBar } from "@/modules/week/DayOffBar";
import { DayStrip } from "@/modules/week/DayStrip";
import { DayTimeline } from "@/modules/week/DayTimeline";
import { NoPlan } from "@/modules/week/NoPlan";
import { useOpenAtNow } from "@/modules/week/useOpenAtNow";
import { useOpenBlock } from "@/modules/week/useOpenBlock";
import { useWeekLayout } from "@/modules/week/useWeekLayout";
import { useWeekState } from "@/modules/week/useWeekState";
import { WeekGrid } from "@/modules/week/WeekGrid";
import { WeekNotices } from "@/modules/week/WeekNotices";
import { WeekSwitcher } from "@/modules/week/WeekSwitcher";
import { weekText } from "@/services/time/days";

export function WeekScreen() {
  const go = useGo();
  const state = useWeekState();
  const { week, hasPlan, isPreview, now, daysOff } = state;
  const { grid, timeline, openDay, unfold } = useWeekLayout(state);
  // A preview is read from the top, where its warnings are.
  const nowTop = hasPlan && !isPreview ? (timeline ?? grid).nowTop : undefined;
  const { scrollRef, onAxisLayout } = useOpenAtNow(nowTop, timeline?.day);
  const [openBlock, setBlockId] = useOpenBlock(state);
  const [addingAt, setAddingAt] = useState<number>();
  const [open, setOpen] = useState<"regenerate" | "export">();
  const close = () => setOpen(undefined);
  const stopAdding = () => setAddingAt(undefined);

  function regenerate() {
    close();
    state.generate(week);
  }

  const decision = isPreview && (
    <>
      {state.replacesPlan && state.canAccept && (
        <Text variant="label" center>
          Replace the accepted plan? Past, done and pinned blocks stay.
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
    <Screen wide footer={decision} stickyIndex={1} scrollRef={scrollRef}>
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
        {!isPreview && <CalendarStatus week={week} hasPlan={hasPlan} onExport={() => setOpen("export")} />}
        <WeekNotices state={state} />
      </Stack>
      <Stack>
        <DayStrip days={grid.days} daysOff={daysOff} openDay={timeline?.day} onOpen={openDay} />
      </Stack>
      {timeline && <DayOffBar day={timeline.day} state={state} />}
      {(hasPlan || !!timeline?.bands.length) && (
        <View onLayout={onAxisLayout}>
          {timeline ? (
            <DayTimeline
              state={state}
              timeline={timeline}
              onOpen={setBlockId}
              onAdd={setAddingAt}
              onUnfold={unfold}
            />
          ) : (
            <WeekGrid grid={grid} now={now} daysOff={daysOff} onOpen={setBlockId} />
          )}
        </View>
      )}
      {!hasPlan && <NoPlan state={state} />}

      {open === "regenerate" && (
        <Dialog
          title="Regenerate this week?"
          message="Past, done and pinned blocks stay. The plan changes only if you accept the new one."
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
      {openBlock && <BlockSheet state={state} timedBlock={openBlock} onClose={() => setBlockId(undefined)} />}
      {addingAt !== undefined && <ChooseSheet state={state} from={addingAt} onClose={stopAdding} />}
    </Screen>
  );
}
