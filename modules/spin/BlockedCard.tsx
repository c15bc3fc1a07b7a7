import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Button, RoundButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { TitleCard } from "@/components/ui/TitleCard";
import { space } from "@/constants/layout";
import { shake } from "@/constants/motion";
import { useAnimated } from "@/hooks/useAnimated";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useGo } from "@/hooks/useGo";
import type { Activity } from "@/services/records/activity";
import { comingBack, isAllDone, offSummary } from "@/services/wheel/reasons";
import { usePackedCard } from "./usePackedCard";
import type { SpinState } from "./useSpinState";

interface Props {
  state: SpinState;
}

const ADD_TO_SPIN = "Add activities to spin";

function reasonText({ odds }: SpinState): string {
  const reasons = offSummary(odds);
  return reasons.length > 0 ? `${reasons.join(", ")}.` : "The wheel needs at least two.";
}

function useAddButton({ pool }: SpinState) {
  const go = useGo();
  return { label: "Add activities", onPress: () => (pool ? go.pool(pool.id) : go.activities()) };
}

/** With `quiet` it stands under another headline. */
function AddRow({ state, quiet }: Props & { quiet?: boolean }) {
  const adding = useAddButton(state);
  return (
    <Inline>
      <Stack gap="none" grow>
        <Text variant={quiet ? "label" : "subheading"} level={quiet ? undefined : 2}>
          {ADD_TO_SPIN}
        </Text>
        <Text variant="caption" tone="muted">
          {reasonText(state)}
        </Text>
      </Stack>
      <RoundButton icon="plus" {...adding} />
    </Inline>
  );
}

function NothingToSpin({ state }: Props) {
  const adding = useAddButton(state);
  const packed = usePackedCard();
  if (packed && state.odds.length > 0) {
    return (
      <TitleCard>
        <AddRow state={state} />
      </TitleCard>
    );
  }
  return (
    <TitleCard>
      <Stack gap="none">
        <Text variant="heading" level={2} center>
          {ADD_TO_SPIN}
        </Text>
        <Text variant="caption" tone="muted" center>
          {reasonText(state)}
        </Text>
      </Stack>
      <Button kind="main" {...adding} />
    </TitleCard>
  );
}

function AllDone({ state }: Props) {
  const returns = comingBack(state.odds, useCountingDay());
  const packed = usePackedCard();
  const content = (
    <>
      <Stack gap="none">
        <Text variant="heading" level={2}>
          All done for today
        </Text>
        {returns.length > 0 && <Text variant={packed ? "caption" : "body"}>{returns.join(" ")}</Text>}
      </Stack>
      <AddRow state={state} quiet />
    </>
  );
  return packed ? <Card style={styles.packed}>{content}</Card> : <TitleCard>{content}</TitleCard>;
}

function LastOne({ state, activity }: Props & { activity: Activity }) {
  const start = { kind: "main", label: "Start", onPress: () => state.start(activity) } as const;
  const done = { kind: "gold", label: "Done", onPress: () => state.finish(activity) } as const;
  if (usePackedCard()) {
    return (
      <Card style={styles.packed}>
        <AddRow state={state} />
        <Inline>
          <Stack grow>
            <Text variant="strong">{activity.name}</Text>
          </Stack>
          <Button {...start} />
          <Button {...done} />
        </Inline>
      </Card>
    );
  }
  return (
    <TitleCard>
      <Stack gap="xs">
        <AddRow state={state} />
        <Row
          flat
          title={activity.name}
          detail="The only one on the wheel"
          leading={<ActivityBadge of={activity} />}
        />
        <Inline wrap>
          <Button grow {...start} />
          <Button grow {...done} />
        </Inline>
      </Stack>
    </TitleCard>
  );
}

/** What to do when fewer than two activities can spin. It shakes its head at a pull. */
export function BlockedCard({ state }: Props) {
  const animated = useAnimated();
  const last = state.eligible[0]?.activity;
  const NoneLeft = isAllDone(state.odds) ? AllDone : NothingToSpin;
  return (
    <Animated.View style={state.jammed && animated && shake}>
      {last ? <LastOne state={state} activity={last} /> : <NoneLeft state={state} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  packed: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm, marginBottom: 0 },
});
