import { View, type ViewProps } from "react-native";
import { space } from "@/constants/layout";

interface Props extends ViewProps {
  gap?: keyof typeof space | "none";
  /** Takes the room that is left. */
  grow?: boolean;
}

const gapOf = (gap: NonNullable<Props["gap"]>) => (gap === "none" ? 0 : space[gap]);
const GROW = { flex: 1, minWidth: 0 };

/** Children one below the other. */
export function Stack({ gap = "md", grow, style, ...rest }: Props) {
  return <View style={[{ gap: gapOf(gap) }, grow && GROW, style]} {...rest} />;
}

/** Children side by side. */
export function Inline({ gap = "sm", grow, wrap, style, ...rest }: Props & { wrap?: boolean }) {
  const layout = { flexDirection: "row", alignItems: "center", flexWrap: wrap ? "wrap" : "nowrap" } as const;
  return <View style={[layout, { gap: gapOf(gap) }, grow && GROW, style]} {...rest} />;
}
