import { View } from "react-native";
import { radius } from "@/constants/layout";
import { themedStyles } from "@/hooks/useTheme";

/** The colour of a category or a calendar, beside its name. */
export function Dot({ color }: { color?: string }) {
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const useStyles = themedStyles((colors) => ({
  dot: { width: 18, height: 18, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.outline },
}));
