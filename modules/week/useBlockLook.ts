import type { ViewStyle } from "react-native";
import { paint } from "@/constants/colors";
import { useTheme } from "@/hooks/useTheme";
import type { ShownBlock } from "@/services/planner/weekView";
import { legibleOn } from "@/services/utils/color";

/** The alpha of a done block's colour. Text keeps its contrast on any colour this faint. */
const FADED = "55";

/** The colour of a block's text, and its fill and outline. */
export function useBlockLook(shown: ShownBlock): { color: string; face: ViewStyle } {
  const { colors } = useTheme();
  const fill = shown.appearance.color;
  switch (shown.block.status) {
    case "skipped":
      return { color: colors.muted, face: { borderColor: colors.muted, borderStyle: "dashed" } };
    case "done":
      return {
        color: colors.text,
        face: { borderColor: colors.muted, backgroundColor: fill + FADED },
      };
    case "planned":
      return { color: legibleOn(fill), face: { borderColor: paint.ink, backgroundColor: fill } };
  }
}
