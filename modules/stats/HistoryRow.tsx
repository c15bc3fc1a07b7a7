import { ActivityBadge } from "@/components/art/ActivityIcon";
import { GlyphButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { useSelected } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { useClockText } from "@/hooks/useToday";
import { appearanceOf } from "@/services/activities/appearance";
import { deleteCompletion } from "@/services/done/editCompletions";
import { SOURCE_NAMES } from "@/services/history/filter";
import type { Completion } from "@/services/records/history";
import { minutesText } from "@/services/text/wording";
import { wallMinutes } from "@/services/time/clockTime";
import { dayOf, formatDay } from "@/services/time/days";

export function HistoryRow({
  completion,
  onEdit,
}: {
  completion: Completion;
  onEdit: (completion: Completion) => void;
}) {
  const { id, activityId, completedAt, day, minutes, source } = completion;
  const perform = usePerform();
  const clockText = useClockText();
  const appearance = useSelected(({ activities }) => appearanceOf(activities, activityId));
  // The instant of one that was logged or moved afterwards says nothing about its day.
  const time = dayOf(completedAt) === day ? `, ${clockText(wallMinutes(completedAt))}` : "";
  const when = formatDay(day, "D MMM YYYY") + time;
  return (
    <Row
      title={appearance.name}
      detail={`${when} · ${minutesText(minutes)} · ${SOURCE_NAMES[source]}`}
      leading={<ActivityBadge of={appearance} />}
      onPress={() => onEdit(completion)}
      actions={
        // The list reuses this row, and a bin that kept the focus would then delete another completion.
        <GlyphButton
          key={id}
          label={`Delete completion: ${appearance.name}, ${when}`}
          icon="trash-2"
          onPress={() => perform(deleteCompletion, id, "Completion deleted")}
        />
      }
    />
  );
}
