import { Glyph } from "@/components/ui/Glyph";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { radius, space, stroke } from "@/constants/layout";
import { themedStyles, useTheme } from "@/hooks/useTheme";

export function NewPoolTile({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touch
      aria-label="New pool"
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <Glyph name="plus" size={28} color={colors.accent} />
      <Text variant="subheading">New pool</Text>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 128,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: stroke.regular,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
  pressed: { backgroundColor: colors.well },
}));
