import { StyleSheet, View, type ViewStyle } from "react-native";
import { ActivityIcon } from "@/components/art/ActivityIcon";
import { Glyph } from "@/components/ui/Glyph";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { paint } from "@/constants/colors";
import { radius } from "@/constants/layout";
import { useBlockText } from "@/hooks/useBlockText";
import { useTheme } from "@/hooks/useTheme";
import { legibleOn } from "@/services/utils/color";
import type { ShownBlock } from "./useWeekState";

export function GridBlock({
  timedBlock,
  frame,
  onOpen,
}: {
  timedBlock: ShownBlock;
  frame: ViewStyle;
  onOpen: (blockId: string) => void;
}) {
  const { colors } = useTheme();
  const { whenOf } = useBlockText();
  const { appearance, block } = timedBlock;
  const isSkipped = block.status === "skipped";
  const color = isSkipped ? colors.muted : legibleOn(appearance.color);
  const face = isSkipped ? [styles.skipped, { borderColor: color }] : { backgroundColor: appearance.color };
  return (
    <Touch
      testID="block"
      aria-label={`${appearance.name}, ${whenOf(timedBlock)}, ${block.status}`}
      onPress={() => onOpen(block.id)}
      style={({ pressed }) => [styles.cell, frame, pressed && styles.pressed]}
    >
      <View style={[styles.face, face]}>
        <ActivityIcon icon={appearance.icon} size={21} color={color} />
        <Text variant="tiny" color={color} numberOfLines={1} style={styles.name}>
          {appearance.name}
        </Text>
      </View>
      {block.status === "done" && (
        <View style={styles.tick}>
          <Glyph name="check" size={12} color={paint.cream} />
        </View>
      )}
    </Touch>
  );
}

const centered = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  cell: { position: "absolute", padding: 1, borderRadius: radius.sm },
  pressed: { opacity: 0.6 },
  face: { ...centered, flex: 1, borderRadius: radius.sm, borderWidth: 2, borderColor: paint.ink },
  skipped: { borderStyle: "dashed" },
  name: { maxWidth: "100%", letterSpacing: -0.3 },
  tick: {
    ...centered,
    position: "absolute",
    top: 0,
    end: 0,
    width: 17,
    height: 17,
    borderRadius: radius.pill,
    backgroundColor: paint.ink,
  },
});
