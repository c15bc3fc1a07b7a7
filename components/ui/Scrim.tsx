import { Pressable, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { fadeIn } from "@/constants/motion";
import { useTheme } from "@/hooks/useTheme";
import { useAimedPress } from "./useAimedPress";

/** Dims what is behind a sheet or dialog, and closes it on a tap. Keyboards and screen readers use its buttons. */
export function Scrim({ onPress, faint }: { onPress: () => void; faint?: boolean }) {
  const { colors } = useTheme();
  const aimedPress = useAimedPress(onPress);
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeIn]}>
      <Pressable
        tabIndex={-1}
        onPress={aimedPress}
        style={{ flex: 1, backgroundColor: colors.scrim, opacity: faint ? 0.3 : 1 }}
      />
    </Animated.View>
  );
}
