import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { paint } from "@/constants/colors";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { useLargeText } from "@/hooks/useTheme";
import { Glyph } from "./Glyph";
import { Raised } from "./Raised";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** Something the user should know, in a box that cannot be missed. */
export function Warning({
  title,
  lines = [],
  children,
}: {
  title: string;
  lines?: string[];
  children?: ReactNode;
}) {
  useAnnouncement([title, ...lines].join(". "));
  const stacked = useLargeText() && !!children;
  return (
    <View
      accessible={!children}
      role="alert"
      style={[styles.banner, styles.warning, stacked && styles.stacked]}
    >
      {!stacked && <Glyph name="alert-triangle" color={paint.ink} />}
      <Stack gap="none" grow={!stacked}>
        <Text variant="label" color={paint.ink}>
          {title}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} variant="caption" color={paint.ink}>
            {line}
          </Text>
        ))}
      </Stack>
      {children}
    </View>
  );
}

/** A gold strip that leads somewhere. */
export function LinkBanner({ text, action, onPress }: { text: string; action: string; onPress: () => void }) {
  return (
    <Raised fill={paint.gold} corner={radius.md} faceStyle={[styles.banner, styles.link]} onPress={onPress}>
      <Text variant="label" color={paint.ink}>
        {text}
      </Text>
      <Text variant="label" color={paint.ink}>
        {action} ›
      </Text>
    </Raised>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: space.md,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  warning: {
    borderRadius: radius.md,
    borderWidth: stroke.regular,
    borderColor: paint.ink,
    backgroundColor: paint.pink,
  },
  stacked: { flexDirection: "column", alignItems: "stretch", rowGap: space.xs },
  link: { flexWrap: "wrap", justifyContent: "space-between", alignContent: "center" },
});
