import { useState } from "react";
import { Card } from "@/components/ui/Card";
import { Labelled } from "@/components/ui/Field";
import { MonthGrid } from "@/components/ui/MonthGrid";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { WeekdayChips } from "@/components/WeekdayChips";
import { paint } from "@/constants/colors";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { useClockText, useToday } from "@/hooks/useToday";
import { useWeekStart } from "@/hooks/useWeekStart";
import { putDayBack, takeDayOff } from "@/services/planner/daysOff";
import { changeSettings } from "@/services/records/data";
import { counted } from "@/services/text/wording";
import { LATEST_DAY_END } from "@/services/time/clockTime";
import { type Day, formatDay } from "@/services/time/days";

/** Rest weekdays, days off and the end of the day. */
export function StreakCard() {
  const { restWeekdays = [], daysOff = [], dayEndsAt = 0 } = useData("settings").settings;
  const perform = usePerform();
  const clockText = useClockText();
  const today = useToday();
  const weekStart = useWeekStart();
  const [choosing, setChoosing] = useState(false);

  const toggle = (day: Day) =>
    daysOff.includes(day)
      ? perform(putDayBack, day)
      : perform(takeDayOff, day, `${formatDay(day, "D MMM")} is a day off`);

  return (
    <Card title="Streaks">
      <Labelled label="Rest weekdays">
        <WeekdayChips
          label="Rest weekdays"
          weekStart={weekStart}
          chosen={restWeekdays}
          onChange={(chosen) => perform(changeSettings, { restWeekdays: chosen })}
        />
        <Text variant="caption" tone="muted">
          A rest day with nothing done does not break your streak.
        </Text>
      </Labelled>
      <Row
        flat
        title="Days off"
        detail={daysOff.length > 0 ? counted(daysOff.length, "day") : "A holiday or a sick day"}
        onward="Choose"
        onPress={() => setChoosing(true)}
      />
      <Stepper
        label="My day ends at"
        min={0}
        max={LATEST_DAY_END}
        value={dayEndsAt}
        shown={dayEndsAt === 0 ? "Midnight" : clockText(dayEndsAt * 60)}
        onChange={(hour) => perform(changeSettings, { dayEndsAt: hour })}
      />
      {choosing && (
        <Sheet title="Days off" onClose={() => setChoosing(false)}>
          <Text variant="caption" tone="muted">
            Tap days, past ones too. They break no streak, and their open blocks are cleared.
          </Text>
          <MonthGrid
            opening={today}
            markOf={(day) =>
              daysOff.includes(day) ? { fill: paint.gold, icon: "moon", note: "day off" } : undefined
            }
            onPress={toggle}
          />
        </Sheet>
      )}
    </Card>
  );
}
