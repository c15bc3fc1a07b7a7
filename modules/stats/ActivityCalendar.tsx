import { useState } from "react";
import { type CompletionDraft, CompletionSheet } from "@/components/CompletionSheet";
import { Card } from "@/components/ui/Card";
import { ErrorText } from "@/components/ui/ErrorText";
import { Menu, type MenuItem } from "@/components/ui/Menu";
import { type DayMark, MonthGrid } from "@/components/ui/MonthGrid";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/layout";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useData } from "@/hooks/useData";
import { futureDayError } from "@/services/done/finishActivity";
import { SOURCE_NAMES } from "@/services/history/filter";
import { restDayTest } from "@/services/history/restDays";
import type { Activity } from "@/services/records/activity";
import type { Completion } from "@/services/records/history";
import { counted, minutesText } from "@/services/text/wording";
import { type Day, dayNumber, formatDay } from "@/services/time/days";

/** An activity's months. A day logs a Done, or leads to those that it has. */
export function ActivityCalendar({
  activity,
  byDay,
}: {
  activity: Activity;
  byDay: ReadonlyMap<Day, Completion[]>;
}) {
  const today = useCountingDay();
  const isRest = restDayTest(useData("settings").settings);
  const [open, setOpen] = useState<{ menuDay?: Day; draft?: CompletionDraft; error?: string }>({});
  const close = () => setOpen({});

  function markOf(day: Day): DayMark | undefined {
    const count = byDay.get(day)?.length;
    if (count) return { fill: activity.color, note: `done ${counted(count, "time")}` };
    return isRest(dayNumber(day)) ? { icon: "moon", note: "rest day" } : undefined;
  }

  function logOn(day: Day) {
    const error = futureDayError(day, today);
    setOpen(error ? { error } : { draft: { activityId: activity.id, day } });
  }

  const itemsOf = (day: Day): MenuItem[] => [
    ...(byDay.get(day) ?? []).map((draft, index): MenuItem => ({
      label: `${index + 1}. ${minutesText(draft.minutes)} · ${SOURCE_NAMES[draft.source]}`,
      icon: "edit-2",
      onPress: () => setOpen({ draft }),
    })),
    { label: "Log another", icon: "plus", onPress: () => logOn(day) },
  ];

  return (
    <Card style={{ gap: space.xs, padding: space.sm }}>
      <MonthGrid
        opening={today}
        markOf={markOf}
        onPress={(day) => (byDay.has(day) ? setOpen({ menuDay: day }) : logOn(day))}
      />
      <Text variant="caption" tone="muted" center>
        Tap a day to log, edit or delete a Done.
      </Text>
      <ErrorText message={open.error} />
      {open.menuDay && (
        <Menu title={formatDay(open.menuDay, "dddd D MMMM")} items={itemsOf(open.menuDay)} onClose={close} />
      )}
      {open.draft && <CompletionSheet completion={open.draft} onClose={close} />}
    </Card>
  );
}
