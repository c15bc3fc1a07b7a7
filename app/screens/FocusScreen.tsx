import { Sunburst } from "@/components/art/Ornaments";
import { Button, TextButton } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { EmptyPanel } from "@/components/ui/EmptyPanel";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useGo } from "@/hooks/useGo";
import { FocusStage } from "@/modules/focus/FocusStage";
import { useFocusTimer } from "@/modules/focus/useFocusTimer";
import { minutesText } from "@/services/text/wording";

export function FocusScreen() {
  const go = useGo();
  const state = useFocusTimer();
  const { timer, activity, minutesSoFar } = state;

  if (!timer || !activity) {
    return (
      <Screen>
        <Header eyebrow="One thing" title="Focus" onBack={go.tabs} />
        <EmptyPanel mood="asleep" title="No timer is running" message="Spin the wheel, then choose Start.">
          <Button kind="main" label="Go to the wheel" onPress={go.spin} />
        </EmptyPanel>
      </Screen>
    );
  }
  return (
    <Screen backdrop={<Sunburst />}>
      <Header eyebrow="In focus" title={activity.name} onBack={go.tabs} />
      <FocusStage timer={timer} color={activity.color} />
      {state.screenMaySleep && (
        <Text variant="caption" tone="muted" center>
          The screen may switch off. The timer carries on.
        </Text>
      )}
      <Inline wrap>
        <Button
          grow
          label={timer.runningSince ? "Pause" : "Resume"}
          icon={timer.runningSince ? "pause" : "play"}
          onPress={state.togglePause}
        />
        <Button grow kind="main" label="Done" icon="check" onPress={state.finish} />
      </Inline>
      <TextButton label="Stop for now" onPress={state.stop} />
      {minutesSoFar !== undefined && (
        <Dialog
          title="Record the time so far?"
          message={`You have spent ${minutesText(minutesSoFar)} on ${activity.name}.`}
          actions={[
            { label: `Record ${minutesText(minutesSoFar)}`, onPress: state.recordSoFar },
            { label: "Don't record", onPress: state.discard },
          ]}
          cancelLabel="Keep going"
          onCancel={state.keepTiming}
        />
      )}
    </Screen>
  );
}
