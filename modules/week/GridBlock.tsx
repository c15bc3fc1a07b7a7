import { StyleSheet, View, type ViewStyle } from "react-native";
import { ActivityIcon } from "@/components/art/ActivityIcon";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { radius } from "@/constants/layout";
import { useBlockText } from "@/hooks/useBlockText";
import type { ShownBlock } from "@/services/planner/weekView";
import { BlockMark } from "./BlockMark";
import { standingOf } from "./blockWords";
import { useBlockLook } from "./useBlockLook";

interface Props {
  timedBlock: ShownBlock;
  /** Its name, in one line or two. */
  lines: readonly string[];
  frame: ViewStyle;
  onOpen: (blockId: string) => void;
}

export function GridBlock({ timedBlock, lines, frame, onOpen }: Props) {
  const { whenOf } = useBlockText();
  const { color, face } = useBlockLook(timedBlock);
  return (
    <Touch
      testID="block"
      aria-label={`${timedBlock.appearance.name}, ${whenOf(timedBlock)}, ${standingOf(timedBlock)}`}
      onPress={() => onOpen(timedBlock.block.id)}
      style={({ pressed }) => [styles.cell, frame, pressed && styles.pressed]}
    >
      <View style={[styles.face, face]}>
        <ActivityIcon icon={timedBlock.appearance.icon} size={lines.length > 1 ? 15 : 21} color={color} />
        {lines.map((line, at) => (
          <Text key={at} variant="tiny" color={color} numberOfLines={1} style={styles.name}>
            {line}
          </Text>
        ))}
      </View>
      <BlockMark of={timedBlock} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  cell: { position: "absolute", padding: 1, borderRadius: radius.sm },
  pressed: { opacity: 0.6 },
  face: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.sm, borderWidth: 2 },
  name: { flexShrink: 0, maxWidth: "100%", marginBottom: -1, letterSpacing: -0.3 },
});
