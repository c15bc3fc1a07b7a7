import { ActivityBadge } from "@/components/art/ActivityIcon";
import { GlyphButton } from "@/components/ui/Button";
import { Dot } from "@/components/ui/Dot";
import { Row } from "@/components/ui/Row";
import { Inline } from "@/components/ui/Stack";
import { SwipeRow } from "@/components/ui/SwipeRow";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/layout";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useSelected } from "@/hooks/useData";
import { useDragGuard } from "@/hooks/useDragGuard";
import { dueText, kindTexts } from "@/services/activities/kindText";
import { activityMinutes } from "@/services/activities/length";
import type { GroupHeading } from "@/services/activities/listing";
import { type Activity, weeklyMinimum } from "@/services/records/activity";
import { currentBlockMinutes } from "@/services/records/data";
import { minutesText } from "@/services/text/wording";
import { useActivityActions } from "./useActivityActions";

export function CategoryHeading({ name, color, count }: GroupHeading) {
  return (
    <Inline style={{ paddingTop: space.xs }}>
      {color && <Dot color={color} />}
      <Text variant="subheading" level={2}>
        {name}
      </Text>
      <Text variant="label" tone="muted" style={{ flexShrink: 0 }}>
        {count}
      </Text>
    </Inline>
  );
}

export function ActivityRow({
  activity,
  onOptions,
}: {
  activity: Activity;
  onOptions: (of: Activity) => void;
}) {
  const blockMinutes = useSelected(currentBlockMinutes);
  const { edit, archive, remove } = useActivityActions(activity);
  const { setDragging, unlessDragged } = useDragGuard();
  const today = useCountingDay();
  const facts = [
    ...kindTexts(activity),
    minutesText(activityMinutes(activity, blockMinutes)),
    activity.required && `${weeklyMinimum(activity)}× a week`,
    activity.maxPerWeek && `at most ${activity.maxPerWeek} a week`,
    activity.dailyLimit > 0 && `at most ${activity.dailyLimit} a day`,
    activity.poolIds.length === 0 && "in no pool",
    ...activity.tags.map((tag) => `#${tag}`),
  ];
  return (
    <SwipeRow testID={`swipe ${activity.name}`} keep={archive} remove={remove} onSwiping={setDragging}>
      <Row
        title={activity.name}
        detail={facts.filter(Boolean).join(" · ")}
        ribbon={activity.archived ? "archived" : dueText(activity, today)}
        leading={<ActivityBadge of={activity} />}
        onPress={unlessDragged(edit.onPress)}
        actions={
          <GlyphButton
            label={`Options for ${activity.name}`}
            icon="more-horizontal"
            onPress={unlessDragged(() => onOptions(activity))}
          />
        }
      />
    </SwipeRow>
  );
}
