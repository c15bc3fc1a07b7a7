import { type RouteProp, useRoute } from "@react-navigation/native";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { EmptyPanel } from "@/components/ui/EmptyPanel";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useData } from "@/hooks/useData";
import { type RootRoutes, useGo } from "@/hooks/useGo";
import { useWeekStart } from "@/hooks/useWeekStart";
import { ActivityCalendar } from "@/modules/stats/ActivityCalendar";
import { ActivityFigures } from "@/modules/stats/ActivityFigures";
import { activityHistory } from "@/services/history/activityHistory";

export function ActivityHistoryScreen() {
  const go = useGo();
  const { activityId } = useRoute<RouteProp<RootRoutes, "History">>().params;
  const { activities, completions } = useData("activities", "completions");
  const today = useCountingDay();
  const weekStart = useWeekStart();
  const activity = activities.find(({ id }) => id === activityId);

  if (!activity) {
    return (
      <Screen>
        <Header eyebrow="History" title="Activity" onBack={go.tabs} />
        <EmptyPanel title="This activity is gone" message="What you did of it is still in Stats." />
      </Screen>
    );
  }
  const history = activityHistory(completions, activity, today, weekStart);
  return (
    <Screen>
      <Header eyebrow="History" title={activity.name} onBack={go.tabs}>
        <ActivityBadge of={activity} size={48} />
      </Header>
      <ActivityFigures history={history} today={today} />
      <ActivityCalendar activity={activity} byDay={history.byDay} />
    </Screen>
  );
}
