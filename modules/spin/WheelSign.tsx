import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { Star } from "@/components/art/Ornaments";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/layout";
import { drop } from "@/constants/shadow";
import { useFeedback } from "@/hooks/useFeedback";
import { themedStyles } from "@/hooks/useTheme";
import type { PegHit } from "@/services/wheel/spin";

export const SIGN_HEIGHT = 46;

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

  return (
    <Text variant="sign" center numberOfLines={1} style={{ flex: 1 }}>
      {passed && hits?.includes(passed) ? passed.segment.activity.name : first}
    </Text>
  );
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
