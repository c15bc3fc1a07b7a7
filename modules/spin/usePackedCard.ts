import { useWindowDimensions } from "react-native";
import { SHORT } from "@/constants/layout";
import { useLargeText } from "@/hooks/useTheme";

/** True where a card should pack its parts side by side to leave room for the wheel. Large text needs them stacked. */
export function usePackedCard(): boolean {
  const { height } = useWindowDimensions();
  return !useLargeText() && height < SHORT;
}
