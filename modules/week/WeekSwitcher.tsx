import { GlyphButton } from "@/components/ui/Button";
import { Segmented } from "@/components/ui/Segmented";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/layout";
import { addDays } from "@/services/time/days";
import type { WeekState } from "./useWeekState";

const NEAR_WEEKS: Record<number, string> = { [-1]: "Last week", 0: "This week", 1: "Next week" };
const nameOf = (ahead: number) =>
  NEAR_WEEKS[ahead] ?? (ahead > 0 ? `In ${ahead} weeks` : `${-ahead} weeks ago`);

/** Previous and next week. Between them a preview has its switch, which plans the other week instead. */
export function WeekSwitcher({
  state: { weeksAhead, isPreview, thisWeek, step, generate },
}: {
  state: WeekState;
}) {
  return (
    <Inline gap="none" style={{ marginHorizontal: -space.sm }}>
      <GlyphButton label="Previous week" icon="chevron-left" onPress={() => step(-1)} />
      <Stack grow>
        {isPreview && weeksAhead <= 1 ? (
          <Segmented
            label="Week to plan"
            options={[0, 1].map((value) => ({ value, label: nameOf(value) }))}
            value={weeksAhead}
            onChange={(ahead) => ahead !== weeksAhead && generate(addDays(thisWeek, 7 * ahead))}
          />
        ) : (
          <Text variant="subheading" level={2} center>
            {nameOf(weeksAhead)}
          </Text>
        )}
      </Stack>
      <GlyphButton label="Next week" icon="chevron-right" onPress={() => step(1)} />
    </Inline>
  );
}
