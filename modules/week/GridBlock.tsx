import { View, type ViewStyle } from "react-native";
import { ActivityIcon } from "@/components/art/ActivityIcon";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { radius, space } from "@/constants/layout";
import { useBlockText } from "@/hooks/useBlockText";
import { themedStyles } from "@/hooks/useTheme";
import type { ShownBlock } from "@/services/planner/weekView";
import { BlockMark } from "./BlockMark";
import { standingOf } from "./blockWords";
import { useBlockLook } from "./useBlockLook";

interface Props {
  timedBlock: ShownBlock;
  /** Its name cut to one line or two, for a narrow column. A wide one has room for it beside the icon. */
  lines?: readonly string[];
  frame: ViewStyle;
  onOpen: (blockId: string) => void;
}

export function GridBlock({ timedBlock, lines, frame, onOpen }: Props) {
  const styles = useStyles();
  const { whenOf } = useBlockText();
  const { color, face } = useBlockLook(timedBlock);
  const { name, icon } = timedBlock.appearance;
  return (
    <Touch
      testID="block"
      aria-label={`${name}, ${whenOf(timedBlock)}, ${standingOf(timedBlock)}`}
      onPress={() => onOpen(timedBlock.block.id)}
      style={({ pressed }) => [styles.cell, frame, pressed && styles.pressed]}
    >
      <View style={[styles.face, !lines && styles.wide, face]}>
        <ActivityIcon icon={icon} size={lines?.length === 2 ? 15 : 21} color={color} />
        {lines ? (
          lines.map((line, at) => (
            <Text key={at} variant="tiny" color={color} numberOfLines={1} style={styles.name}>
              {line}
            </Text>
          ))
        ) : (
          <Text variant="cell" color={color} numberOfLines={2}>
            {name}
          </Text>
        )}
      </View>
      <BlockMark of={timedBlock} />
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  // Paper hides the lines behind a done or skipped block, whose face is see-through.
  cell: { position: "absolute", padding: 1, borderRadius: radius.sm, backgroundColor: colors.paper },
  pressed: { opacity: 0.6 },
  face: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.sm, borderWidth: 2 },
  wide: { flexDirection: "row", justifyContent: "flex-start", gap: space.xs, paddingHorizontal: space.xs },
  name: { flexShrink: 0, maxWidth: "100%", marginBottom: -1, letterSpacing: -0.3 },
}));
