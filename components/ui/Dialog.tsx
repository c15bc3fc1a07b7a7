import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/constants/layout";
import { Button } from "./Button";
import { Card } from "./Card";
import { KeyboardScrollView } from "./keyboard";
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
  return (
    <Overlay label={title} onClose={onCancel}>
      <Scrim onPress={onCancel} />
      <View style={[styles.middle, { marginTop: top, marginBottom: bottom }]}>
        <Card style={styles.card}>
          <KeyboardScrollView contentContainerStyle={styles.content}>
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {message && <Text>{message}</Text>}
            {children}
            <Inline wrap style={styles.actions}>
              {actions.map((action, index) => (
                <Button key={action.label} grow kind={index === 0 ? "main" : "gold"} {...action} />
              ))}
              <Button grow label={cancelLabel} onPress={onCancel} />
            </Inline>
          </KeyboardScrollView>
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  middle: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.lg,
    pointerEvents: "box-none",
  },
  card: { width: "100%", maxWidth: 420, flexShrink: 1, padding: 0 },
  content: { gap: space.md, padding: space.lg },
  actions: { marginTop: space.xs },
});
