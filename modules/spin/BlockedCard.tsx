import Animated from "react-native-reanimated";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Button, RoundButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { shake } from "@/constants/motion";
import { useAnimated } from "@/hooks/useAnimated";
import { useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { changeDevice } from "@/services/records/data";
import { offSummary } from "@/services/wheel/reasons";
import { TitleCard } from "./TitleCard";
import type { SpinState } from "./useSpinState";

/** What to do when fewer than two activities can spin. It shakes its head at a pull. */
export function BlockedCard({ state }: { state: SpinState }) {
  const go = useGo();
  const perform = usePerform();
  const animated = useAnimated();
  const reasons = offSummary(state.odds);
  const last = state.eligible[0]?.activity;
  const adding = {
    label: "Add activities",
    onPress: () => (state.pool ? go.pool(state.pool.id) : go.activities()),
  };
  return (
    <Animated.View style={state.jammed && animated && shake}>
      <TitleCard>
        <Stack gap={last ? "xs" : "md"}>
          <Inline>
            <Stack gap="none" grow>
              <Text variant={last ? "subheading" : "heading"} level={2} center={!last}>
                Add activities to spin
              </Text>
              <Text variant="caption" tone="muted" center={!last}>
                {reasons.length > 0 ? `${reasons.join(", ")}.` : "The wheel needs at least two."}
              </Text>
            </Stack>
            {last && <RoundButton icon="plus" {...adding} />}
          </Inline>
          {last && (
            <Row
              flat
              title={last.name}
              detail="The only one on the wheel"
              leading={<ActivityBadge of={last} />}
            />
          )}
          <Inline wrap>
            {last ? (
              <>
                <Button grow kind="main" label="Start" onPress={() => state.start(last)} />
                <Button grow kind="gold" label="Done" onPress={() => state.finish(last)} />
              </>
            ) : (
              <Button grow kind="main" {...adding} />
            )}
            {state.odds.some(({ off }) => off === "tooLong") && (
              <Button
                grow
                label="Any length"
                onPress={() => perform(changeDevice, { minutesAvailable: undefined })}
              />
            )}
          </Inline>
        </Stack>
      </TitleCard>
    </Animated.View>
  );
}
