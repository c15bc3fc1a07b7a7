import { StyleSheet, View } from "react-native";
import { Glyph, type GlyphName } from "@/components/ui/Glyph";
import { paint } from "@/constants/colors";
import { radius } from "@/constants/layout";
import type { ShownBlock } from "@/services/planner/weekView";

function markOf({ block, isMissed, clash }: ShownBlock): [GlyphName, fill: string] | undefined {
  if (block.status === "done") return ["check", paint.teal];
  if (isMissed) return ["clock", paint.leather];
  if (clash) return ["alert-triangle", paint.red];
  return block.pinned ? ["lock", paint.ink] : undefined;
}

/** A badge in the corner: done, missed, under a meeting, or pinned. */
export function BlockMark({ of }: { of: ShownBlock }) {
  const mark = markOf(of);
  if (!mark) return null;
  const [icon, backgroundColor] = mark;
  return (
    <View style={[styles.mark, { backgroundColor }]}>
      <Glyph name={icon} size={11} color={paint.cream} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    top: 0,
    end: 0,
    alignItems: "center",
    justifyContent: "center",
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: paint.ink,
  },
});
