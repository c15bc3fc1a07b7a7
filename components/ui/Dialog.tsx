import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, stroke } from "@/constants/layout";
import { useLargeText, useTheme } from "@/hooks/useTheme";
import { Button } from "./Button";
import { Card } from "./Card";
import { Column } from "./Column";
import { KeyboardScrollView, useKeyboardShown } from "./keyboard";
import { Overlay } from "./Overlay";
import { Scrim } from "./Scrim";
import { Inline } from "./Stack";
import { Text } from "./Text";

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  /** The first is the main one. */
  actions: { label: string; onPress: () => void; disabled?: boolean }[];
  cancelLabel?: string;
  onCancel: () => void;
}

/** A question in the middle of the screen, open for as long as it is rendered. */
export function Dialog({ title, message, children, actions, cancelLabel = "Cancel", onCancel }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const { colors } = useTheme();
  const largeText = useLargeText();
  const typing = useKeyboardShown();
  // The buttons stay in sight, except where they would leave no room for the question.
  const pinned = !largeText && !typing;
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const scrolls = needed > room + 1;
  const buttons = (
    <Inline wrap>
      {actions.map((action, index) => (
        <Button key={action.label} grow kind={index === 0 ? "main" : "gold"} {...action} />
      ))}
      <Button grow label={cancelLabel} onPress={onCancel} />
    </Inline>
  );
  return (
    <Overlay label={title} onClose={onCancel}>
      <Scrim onPress={onCancel} />
      <Column style={[styles.middle, { marginTop: top, marginBottom: bottom }]}>
        <Card style={styles.card}>
          <KeyboardScrollView
            tabIndex={scrolls ? 0 : undefined}
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setNeeded(height)}
            contentContainerStyle={styles.content}
          >
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {message && <Text>{message}</Text>}
            {children}
            {!pinned && buttons}
          </KeyboardScrollView>
          {pinned && (
            <View style={[styles.actions, { borderColor: scrolls ? colors.outline : colors.card }]}>
              {buttons}
            </View>
          )}
        </Card>
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.lg },
  card: { width: "100%", maxWidth: 420, flexShrink: 1, padding: 0, gap: 0 },
  content: { gap: space.md, padding: space.lg, paddingBottom: space.md },
  actions: { padding: space.lg, paddingTop: space.sm, borderTopWidth: stroke.regular },
});
