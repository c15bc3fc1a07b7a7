import { LinkBanner, Warning } from "@/components/ui/Banner";
import { Text } from "@/components/ui/Text";
import { capitalized, counted } from "@/services/text/wording";
import type { WeekState } from "./useWeekState";

/** What the user should know about the week on screen, and what it offers. */
export function WeekNotices({ state }: { state: WeekState }) {
  const { whyNextWeek, whyEmpty, generationError, calendarError, pinsToRepeat, shortfalls } = state;
  return (
    <>
      {whyNextWeek && (
        <Text variant="caption" tone="muted" center>
          {whyNextWeek}
        </Text>
      )}
      {generationError && <Warning title={capitalized(generationError)} />}
      {whyEmpty && whyEmpty !== generationError && (
        <Warning title="Nothing new is planned" lines={[`${capitalized(whyEmpty)}.`]} />
      )}
      {calendarError && <Warning title={calendarError} lines={["Blocks may lie on your events."]} />}
      {state.hasWaitingDraft && (
        <LinkBanner text="A preview is waiting" action="Open" onPress={state.openDraft} />
      )}
      {pinsToRepeat > 0 && (
        <LinkBanner
          text={`Last week had ${counted(pinsToRepeat, "pinned block")}`}
          action="Repeat"
          onPress={state.repeatPins}
        />
      )}
      {shortfalls.length > 0 && <Warning title="Required activities fall short" lines={shortfalls} />}
    </>
  );
}
