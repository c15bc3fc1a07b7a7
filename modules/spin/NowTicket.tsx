import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { hiddenStyle, inertProps } from "@/components/ui/hiding";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/layout";
import { useData } from "@/hooks/useData";
import { useMinute } from "@/hooks/useMinute";
import { AFTER_FIRST_FRAME_MS } from "@/hooks/useOnTimeZone";
import { useLargeText } from "@/hooks/useTheme";
import { currentOrNextBlock } from "@/services/planner/currentBlock";
import { ClockTime } from "./ClockTime";
import { FreeTime } from "./FreeTime";
import { TicketActions } from "./TicketActions";
import { TicketCard } from "./TicketCard";

const LEAST_WIDTH_FOR_BADGE = 375;
const LONGEST_LARGE_NAME = 16;

/** The plan's current block, or the next one today. While `hidden` it keeps its room, so the wheel holds still. */
export function NowTicket({ hidden }: { hidden: boolean }) {
  const minute = useMinute();
  const shown = currentOrNextBlock(useData("plans", "blocks", "activities", "device"), minute);
  const { width } = useWindowDimensions();
  const largeText = useLargeText();
  const isRoomy = !largeText && width >= LEAST_WIDTH_FOR_BADGE;
  const [tellsTime, setTellsTime] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setTellsTime(true), AFTER_FIRST_FRAME_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!shown) return null;
  const [when, link, instant] = shown.hasBegun
    ? ["Now", " · until ", shown.to]
    : ["Next", " · at ", shown.from];
  return (
    <TicketCard
      testID="now-ticket"
      role="group"
      aria-label={`${when} in your plan`}
      collapsable={false}
      style={[styles.ticket, hidden && [styles.hidden, hiddenStyle]]}
      // Each block gets new buttons, which ignore the second half of a double tap on the last one's.
      stub={
        shown.hasBegun ? (
          <TicketActions key={shown.block.id} of={shown} />
        ) : (
          <FreeTime key={shown.block.id} from={minute} to={shown.from} />
        )
      }
      {...(hidden && inertProps)}
    >
      {isRoomy && <ActivityBadge of={shown.activity} />}
      <Stack gap="none" grow>
        <Text variant="eyebrow" tone="accent" style={styles.when}>
          {when}
          {tellsTime && link}
          {tellsTime && <ClockTime at={instant} />}
        </Text>
        <Text variant={largeText || shown.activity.name.length <= LONGEST_LARGE_NAME ? "sign" : "signSmall"}>
          {shown.activity.name}
        </Text>
      </Stack>
    </TicketCard>
  );
}

const styles = StyleSheet.create({
  ticket: { marginTop: space.xs },
  hidden: { opacity: 0, pointerEvents: "none" },
  when: { letterSpacing: 0.5 },
});
