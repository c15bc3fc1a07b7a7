import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useLargeText } from "@/hooks/useTheme";
import { RoundButton } from "./Button";
import { Inline, Stack } from "./Stack";
import { Text } from "./Text";

interface Props {
  eyebrow: string;
  title: string;
  onBack?: () => void;
  /** Round buttons at the end. */
  children?: ReactNode;
}

const LONG_TITLE = 12;

export function Header({ eyebrow, title, onBack, children }: Props) {
  const isLong = title.length > LONG_TITLE;
  const largeText = useLargeText();
  return (
    <Inline wrap>
      <Inline gap="md" style={[styles.words, isLong && !largeText && styles.besideActions]}>
        {onBack && <RoundButton label="Back" icon="arrow-left" onPress={onBack} />}
        <Stack gap="none" style={styles.shrink}>
          <Text variant="eyebrow" tone="accent">
            {eyebrow}
          </Text>
          <Text
            variant={title.length > 2 * LONG_TITLE ? "subheading" : isLong ? "heading" : "title"}
            level={1}
          >
            {title}
          </Text>
        </Stack>
      </Inline>
      {children && <Inline style={styles.actions}>{children}</Inline>}
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, maxWidth: "100%" },
  besideActions: { flexBasis: "60%" },
  shrink: { flexShrink: 1 },
  actions: { marginStart: "auto" },
});
