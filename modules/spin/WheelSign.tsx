import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { Star } from "@/components/art/Ornaments";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/layout";
import { drop } from "@/constants/shadow";
import { typeScale } from "@/constants/type";
import { useFeedback } from "@/hooks/useFeedback";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { displayWidth } from "@/services/text/displayWidth";
import type { PegHit } from "@/services/wheel/spin";

export const SIGN_HEIGHT = 46;
/** The width for the name, until it has been measured. */
const USUAL_ROOM = 180;

/** One large line, or two smaller ones in the same height. */
function Lettering({ name }: { name: string }) {
  const styles = useStyles();
  const { textScale } = useTheme();
  const [room, setRoom] = useState(USUAL_ROOM);
  const { fontSize, maxScale } = typeScale.sign;
  const fits = displayWidth(name) * fontSize * Math.min(textScale, maxScale) <= room;
  return (
    <View
      style={styles.lettering}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
    >
      <Text variant={fits ? "sign" : "signSmall"} center numberOfLines={fits ? 1 : 2}>
        {name}
      </Text>
    </View>
  );
}

/** Follows the pegs of a spin, with a tick for each. It is apart so that nothing else is redrawn for them. */
function PassingName({ first, hits }: { first: string; hits?: readonly PegHit[] }) {
  const cue = useFeedback();
  const [passed, setPassed] = useState<PegHit>();
  const pass = useEffectEvent((hit: PegHit) => {
    setPassed(hit);
    cue("tick", "tick");
  });

  useEffect(() => {
    const timers = hits?.map((hit) => setTimeout(() => pass(hit), hit.atMs));
    return () => timers?.forEach(clearTimeout);
  }, [hits]);

  return <Lettering name={passed && hits?.includes(passed) ? passed.segment.activity.name : first} />;
}

/** The name under the pointer. Screen readers hear the result instead. */
export function WheelSign({ name, hits }: { name: string; hits?: readonly PegHit[] }) {
  const styles = useStyles();
  return (
    <View aria-hidden testID="marquee" style={styles.sign}>
      <Star size={13} color={paint.red} />
      <PassingName first={name} hits={hits} />
      <Star size={13} color={paint.red} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lettering: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
  sign: {
    height: SIGN_HEIGHT - drop.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 ${drop.control}px 0 ${colors.shadow}`,
  },
}));
