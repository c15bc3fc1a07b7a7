import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { radius, space, stroke } from "@/constants/layout";
import { themedStyles } from "@/hooks/useTheme";

/** A card with a double rule, like the title card of an old cartoon. */
export function TitleCard({ children, testID }: { children: ReactNode; testID?: string }) {
  const styles = useStyles();
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.rule}>{children}</View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 5, borderWidth: stroke.bold },
  rule: {
    gap: space.md,
    padding: 10,
    borderRadius: radius.card - 7,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
  },
}));
