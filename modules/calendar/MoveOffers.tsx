import { Labelled } from "@/components/ui/Field";
import { Glyph } from "@/components/ui/Glyph";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { useBlockText } from "@/hooks/useBlockText";
import { useTheme } from "@/hooks/useTheme";
import { useClockText } from "@/hooks/useToday";
import type { MoveOffer } from "@/services/calendar/movedEvents";
import { wallMinutes } from "@/services/time/clockTime";
import { dayOf, formatDay } from "@/services/time/days";

interface Props {
  offers: readonly MoveOffer[];
  declinedIds: readonly string[];
  onToggle: (blockId: string) => void;
}

/** For each event that the user moved: its block follows, or the event is put back. */
export function MoveOffers({ offers, declinedIds, onToggle }: Props) {
  const { colors } = useTheme();
  const { startOf } = useBlockText();
  const clockText = useClockText();
  if (offers.length === 0) return null;
  return (
    <Labelled label="Moved in your calendar">
      <Stack gap="sm">
        {offers.map(({ id, desired, event, refusal, brokenRule }) => {
          // With its date, as it may be in another week.
          const there = `${formatDay(dayOf(event.from), "ddd D MMM")}, ${clockText(wallMinutes(event.from))}`;
          const goesBack = `goes back to ${startOf(desired)}`;
          const follows = !declinedIds.includes(id);
          const consequence = `From ${startOf(desired)}.${brokenRule ? ` It ${brokenRule}.` : ""}`;
          return refusal ? (
            <Row
              key={id}
              title={`${desired.name} ${goesBack}`}
              detail={`On ${there} it ${refusal}.`}
              leading={<Glyph name="alert-triangle" color={colors.accent} />}
            />
          ) : (
            <Row
              key={id}
              title={`Move ${desired.name} to ${there}`}
              detail={follows ? consequence : `Its event ${goesBack}.`}
              checked={follows}
              onPress={() => onToggle(id)}
            />
          );
        })}
      </Stack>
    </Labelled>
  );
}
