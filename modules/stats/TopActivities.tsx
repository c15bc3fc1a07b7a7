import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Card } from "@/components/ui/Card";
import { Glyph } from "@/components/ui/Glyph";
import { Row } from "@/components/ui/Row";
import { space } from "@/constants/layout";
import { useGo } from "@/hooks/useGo";
import type { Stats } from "@/services/history/stats";
import { counted, minutesText } from "@/services/text/wording";

export function TopActivities({ stats: { top } }: { stats: Stats }) {
  const go = useGo();
  if (top.length === 0) return null;
  return (
    <Card title="Top activities" style={{ gap: space.xs }}>
      {top.map(({ activity, count, minutes }) => (
        <Row
          key={activity.id}
          flat
          title={activity.name}
          detail={`${counted(count, "time")} · ${minutesText(minutes)}`}
          leading={<ActivityBadge of={activity} />}
          trailing={<Glyph name="chevron-right" />}
          onPress={() => go.history(activity.id)}
        />
      ))}
    </Card>
  );
}
