import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { paint } from "@/constants/colors";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { useApp } from "@/hooks/useApp";
import { themedStyles } from "@/hooks/useTheme";
import type { Notice } from "@/services/utils/notices";
import { GlyphButton, TextButton } from "./Button";
import { announce } from "./screenReader";
import { Text } from "./Text";

// Every screen and sheet has a bar of its own, and a notice passes from one to the next.
let announced: Notice | undefined;

/** The undo bar, which also carries news and errors. */
export function NoticeBar() {
  const styles = useStyles();
  const { notices } = useApp();
  const { notice } = useStore(notices.state);

  useEffect(() => {
    if (notice && notice !== announced) announce(notice.text);
    announced = notice;
  }, [notice]);

  if (!notice) return null;
  return (
    <View role={notice.isError ? "alert" : "status"} style={[styles.bar, notice.isError && styles.error]}>
      <Text variant="label" color={paint.cream} style={styles.text}>
        {notice.text}
      </Text>
      {/* Each undo has a button of its own, so that a double tap takes back only one. */}
      {notice.undo && <TextButton key={notice.depth} label="Undo" color={paint.gold} onPress={notice.undo} />}
      {notice.isError && (
        <GlyphButton label="Dismiss" icon="x" color={paint.cream} onPress={notices.dismiss} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH + 4,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    borderRadius: radius.md,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: paint.ink,
  },
  error: { backgroundColor: paint.red },
  text: { flex: 1, paddingVertical: space.sm },
}));
