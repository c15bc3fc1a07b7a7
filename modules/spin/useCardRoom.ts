import { useWindowDimensions } from "react-native";
import { useLargeText } from "@/hooks/useTheme";

/** How a card leaves room for the wheel on a short screen. */
export function useCardRoom() {
  const isShort = useWindowDimensions().height < 700;
  const largeText = useLargeText();
  return {
    /** It packs its parts side by side. */
    packed: isShort && !largeText,
    /** Large text needs them stacked, so the wheel takes the header's place. */
    displacesHeader: isShort && largeText,
  };
}
