import { Pressable, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { fadeIn } from "@/constants/motion";
import { useTheme } from "@/hooks/useTheme";
import { useDoubleTapGuard } from "./useDoubleTapGuard";

/** Dims what is behind a sheet or dialog, and closes it on a tap. Keyboards and screen readers use its buttons. */
export function Scrim({ onPress, faint }: { onPress: () => void; faint?: boolean }) {
  const { colors } = useTheme();
  const guardedPress = useDoubleTapGuard(onPress);
  return (
    <Animated.View aria-hidden testID="scrim" style={[StyleSheet.absoluteFill, fadeIn]}>
      <Pressable
        tabIndex={-1}
        onPress={guardedPress}
        style={{ flex: 1, backgroundColor: colors.scrim, opacity: faint ? 0.3 : 1 }}
      />
    </Animated.View>
  );
}
