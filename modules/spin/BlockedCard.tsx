import Animated from "react-native-reanimated";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Button, TextButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { shake } from "@/constants/motion";
import { useAnimated } from "@/hooks/useAnimated";
import { useGo } from "@/hooks/useGo";
import { offSummary } from "@/services/wheel/reasons";
import { TitleCard } from "./TitleCard";
import type { SpinState } from "./useSpinState";

/** What to do when fewer than two activities can spin. It shakes its head at a pull. */
export function BlockedCard({ state }: { state: SpinState }) {
  const go = useGo();
  const animated = useAnimated();
  const reasons = offSummary(state.standings);
  const last = state.eligible[0]?.activity;
  const addActivities = () => (state.pool ? go.pool(state.pool.id) : go.activities());
  return (
    <Animated.View style={state.jammed && animated && shake}>
      <TitleCard>
        <Stack gap="xs">
          <Text variant="heading" level={2} center>
            Add activities to spin
          </Text>
          <Text variant="caption" tone="muted" center>
            {reasons.length > 0 ? `${reasons.join(", ")}.` : "The wheel needs at least two to pick from."}
          </Text>
        </Stack>
        {last ? (
          <Stack gap="xs">
            <Row
              flat
              title={last.name}
              detail="The only one on the wheel"
              leading={<ActivityBadge of={last} />}
            />
            <Inline wrap>
              <Button grow kind="main" label="Start" onPress={() => state.start(last)} />
              <Button grow kind="gold" label="Done" onPress={() => state.finish(last)} />
            </Inline>
            <TextButton label="Add activities" onPress={addActivities} />
          </Stack>
        ) : (
          <Button kind="main" label="Add activities" onPress={addActivities} />
        )}
      </TitleCard>
    </Animated.View>
  );
}
