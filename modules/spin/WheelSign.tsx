import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { Star } from "@/components/art/Ornaments";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/layout";
import { drop } from "@/constants/shadow";
import { typeScale } from "@/constants/type";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { displayWidth } from "@/services/text/displayWidth";
import type { SignMotion } from "./spinMotion";

export const SIGN_HEIGHT = 46;
/** The width for the name, until it has been measured. */
const USUAL_ROOM = 180;

/** One large line, or two smaller ones in the same height. */
function Lettering({ name, room }: { name: string; room: number }) {
  const { textScale } = useTheme();
  const { fontSize, maxScale } = typeScale.sign;
  const fits = displayWidth(name) * fontSize * Math.min(textScale, maxScale) <= room;
  return (
    <Text variant={fits ? "sign" : "signSmall"} center numberOfLines={fits ? 1 : 2}>
      {name}
    </Text>
  );
}

/** The name under the pointer, or those that pass it in a spin. Screen readers hear the result instead. */
export function WheelSign({ name, motion }: { name: string; motion?: SignMotion }) {
  const styles = useStyles();
  const [room, setRoom] = useState(USUAL_ROOM);
  return (
    <View aria-hidden testID="marquee" style={styles.sign}>
      <Star size={13} color={paint.red} />
      <View
        style={styles.window}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, motion?.style]}>
          {(motion?.names ?? [name]).map((each, row) => (
            <View key={row} style={styles.row}>
              <Lettering name={each} room={room} />
            </View>
          ))}
        </Animated.View>
      </View>
      <Star size={13} color={paint.red} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, alignSelf: "stretch", overflow: "hidden" },
  row: { height: "100%", justifyContent: "center" },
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
