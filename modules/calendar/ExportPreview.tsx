import { Warning } from "@/components/ui/Banner";
import { Dot } from "@/components/ui/Dot";
import { Labelled } from "@/components/ui/Field";
import { Glyph } from "@/components/ui/Glyph";
import { Row } from "@/components/ui/Row";
import { Segmented } from "@/components/ui/Segmented";
import { Text } from "@/components/ui/Text";
import { useApp } from "@/hooks/useApp";
import { useBlockText } from "@/hooks/useBlockText";
import { useSelected } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { useTheme } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import type { Preview } from "@/services/calendar/exporter";
import { outlookOf } from "@/services/calendar/outlook";
import { changeDevice } from "@/services/records/data";
import { counted } from "@/services/text/wording";
import { dayOf } from "@/services/time/days";
import { ChangeList } from "./ChangeList";
import { MoveOffers } from "./MoveOffers";
import { StepCounts } from "./StepCounts";
import { UncheckedWarnings } from "./UncheckedWarnings";

const REMINDERS = [undefined, 5, 15, 30].map((value) => ({ value, label: value ? `${value} min` : "None" }));

interface Props {
  preview: Preview;
  /** The blocks that are not to follow their moved events. */
  declinedIds: readonly string[];
  onToggleMove: (blockId: string) => void;
  onChangeCalendar: () => void;
  onOpenBlock: (blockId: string) => void;
}

export function ExportPreview({ preview, declinedIds, onToggleMove, onChangeCalendar, onOpenBlock }: Props) {
  const { target, stuck, calendars, unread, unseen } = preview;
  const { clock, random, newId } = useApp();
  const data = useSelected((all) => all);
  const { offers, steps, clashes } = outlookOf(data, preview, declinedIds, {
    now: clock.now(),
    random,
    newId,
  });
  const { colors } = useTheme();
  const { startOf } = useBlockText();
  const today = useToday();
  const perform = usePerform();
  const reminder = useSelected(({ device }) => device.reminderMinutes);
  const nameOf = (calendarId: string) => calendars.find(({ id }) => id === calendarId)?.title;
  const homesOf = (events: readonly { calendarId: string }[]) =>
    [...new Set(events.map(({ calendarId }) => nameOf(calendarId)))].join(", ");
  const moving = steps.flatMap(({ desired, event }) =>
    desired && event && event.calendarId !== target.id ? event : [],
  );
  const copies = steps.filter(({ kind }) => kind === "released");
  return (
    <>
      <Row
        title={target.title}
        detail={target.account}
        leading={<Dot color={target.color} />}
        onward="Change"
        onPress={onChangeCalendar}
      />
      <StepCounts steps={steps} />
      {moving.length > 0 && (
        <Text variant="label">{`${counted(moving.length, "event")} will move here from ${homesOf(moving)}.`}</Text>
      )}
      {copies.length > 0 && (
        <Text variant="label">{`${counted(copies.length, "copy", "copies")} that you made will stay, as your own.`}</Text>
      )}
      {stuck.length > 0 && (
        <Warning
          title={`${counted(stuck.length, "event")} will stay in ${homesOf(stuck)}`}
          lines={["This app made them, but can no longer write there."]}
        />
      )}
      <UncheckedWarnings unread={unread} unseen={unseen} />
      <MoveOffers offers={offers} declinedIds={declinedIds} onToggle={onToggleMove} />
      <ChangeList steps={steps} calendarId={target.id} />
      {clashes
        .filter(({ block }) => dayOf(block.from) >= today)
        .map(({ block, events }) => (
          <Row
            key={block.block.id}
            title={`${startOf(block)} ${block.name}`}
            detail={`overlaps ${events.map(({ title, calendarId }) => `“${title}” in ${nameOf(calendarId)}`).join(", ")}`}
            leading={<Glyph name="alert-triangle" color={colors.accent} />}
            onward="Open"
            onPress={() => onOpenBlock(block.block.id)}
          />
        ))}
      <Labelled label="Reminder before each">
        <Segmented
          label="Reminder"
          options={REMINDERS}
          value={reminder}
          onChange={(reminderMinutes) => perform(changeDevice, { reminderMinutes })}
        />
      </Labelled>
      <Text variant="caption" tone="muted" center>
        Only events made by this app are changed.
      </Text>
    </>
  );
}
