import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { Stats } from "@/services/history/stats";
import { counted } from "@/services/text/wording";

export function TopActivities({ stats: { top } }: { stats: Stats }) {
  return (
    <Card title="Top activities">
      {top.map(({ appearance, count }, rank) => (
        <Inline key={rank} gap="md">
          <ActivityBadge of={appearance} />
          <Stack gap="xs" grow>
            <Text variant="label">{`${appearance.name} · ${counted(count, "time")}`}</Text>
            <ProgressBar share={count / (top[0]?.count ?? count)} color={appearance.color} />
          </Stack>
        </Inline>
      ))}
    </Card>
  );
}
