import { useWindowDimensions } from "react-native";

/** A phone enlarges text by itself. */
export const SYSTEM_SCALES_TEXT: boolean = true;

export const useTextScale = (): number => useWindowDimensions().fontScale;
