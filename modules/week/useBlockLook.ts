import type { ViewStyle } from "react-native";
import { paint } from "@/constants/colors";
import { useBlockText } from "@/hooks/useBlockText";
import { useTheme } from "@/hooks/useTheme";
import type { ShownBlock } from "@/services/planner/weekView";
import { legibleOn } from "@/services/utils/color";
import { standingOf } from "./blockWords";

/** The alpha of a done block's colour. Text keeps its contrast on any colour this faint. */
const FADED = "55";

/** A block's accessible name, the colour of its text, and its fill and outline. */
export function useBlockLook(shown: ShownBlock): { label: string; color: string; face: ViewStyle } {
  const { colors } = useTheme();
  const { whenOf } = useBlockText();
  const { name, color: fill } = shown.appearance;
  const label = `${name}, ${whenOf(shown)}, ${standingOf(shown)}`;
  switch (shown.block.status) {
    case "skipped":
      return { label, color: colors.muted, face: { borderColor: colors.muted, borderStyle: "dashed" } };
    case "done":
      return {
        label,
        color: colors.text,
        face: { borderColor: colors.muted, backgroundColor: fill + FADED },
      };
    case "planned":
      return { label, color: legibleOn(fill), face: { borderColor: paint.ink, backgroundColor: fill } };
  }
}
