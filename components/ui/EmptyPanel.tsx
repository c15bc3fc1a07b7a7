import type { ReactNode } from "react";
import { View } from "react-native";
import { Mascot } from "@/components/art/Mascot";
import type { Mood } from "@/components/art/moods";
import { radius, space, stroke } from "@/constants/layout";
import { themedStyles } from "@/hooks/useTheme";
import { Text } from "./Text";

interface Props {
  mood?: Mood;
  title: string;
  message: string;
  /** The way forward. */
  children?: ReactNode;
}

export function EmptyPanel({ mood = "shrugging", title, message, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Mascot mood={mood} />
      <Text variant="heading" level={2} center>
        {title}
      </Text>
      <Text tone="muted" center>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    alignItems: "center",
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: stroke.regular,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
  actions: { alignSelf: "stretch", gap: space.xs, marginTop: space.xs },
}));
