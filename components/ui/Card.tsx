import { View, type ViewProps } from "react-native";
import { radius, space, stroke } from "@/constants/layout";
import { drop } from "@/constants/shadow";
import { themedStyles } from "@/hooks/useTheme";
import { Text } from "./Text";

export function Card({ title, children, style, ...rest }: ViewProps & { title?: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...rest}>
      {title && (
        <Text variant="subheading" level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    marginBottom: drop.card,
    borderRadius: radius.card,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 ${drop.card}px 0 ${colors.shadow}`,
  },
}));
