import type { PanGestureConfig } from "react-native-gesture-handler";

/**
 * Lets a finger on the gesture's view scroll a browser's page. The detector's own `touchAction` is not enough:
 * gesture-handler 3.3 forgets it whenever it applies the config.
 */
export const withVerticalScroll = (config: PanGestureConfig) => ({ ...config, touchAction: "pan-y" });
