import { ActivityBadge } from "@/components/art/ActivityIcon";
import { GlyphButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { useSelected } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { useClockText } from "@/hooks/useToday";
import { DELETED_ACTIVITY } from "@/services/activities/appearance";
import { deleteCompletion } from "@/services/history/completions";
import { SOURCE_NAMES } from "@/services/history/filter";
import type { Completion } from "@/services/records/history";
import { minutesText } from "@/services/text/wording";
import { wallMinutes } from "@/services/time/clockTime";
import { dayOf, formatDay } from "@/services/time/days";

export function HistoryRow({
  completion: { id, activityId, completedAt, minutes, source },
}: {
  completion: Completion;
}) {
  const perform = usePerform();
  const clockText = useClockText();
  const appearance =
    useSelected(({ activities }) => activities.find((activity) => activity.id === activityId)) ??
    DELETED_ACTIVITY;
  const when = `${formatDay(dayOf(completedAt), "D MMM YYYY")}, ${clockText(wallMinutes(completedAt))}`;
  return (
    <Row
      title={appearance.name}
      detail={`${when} · ${minutesText(minutes)} · ${SOURCE_NAMES[source]}`}
      leading={<ActivityBadge of={appearance} />}
      actions={
        <GlyphButton
          label={`Delete completion: ${appearance.name}, ${when}`}
          icon="trash-2"
          onPress={() => perform(deleteCompletion, id, "Completion deleted")}
        />
      }
    />
  );
}
