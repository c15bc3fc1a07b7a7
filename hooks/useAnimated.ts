import { useVisible } from "./useData";
import { useForeground } from "./useForeground";
import { useTheme } from "./useTheme";

/** Whether things may move: the screen can be seen, and the user has not asked for less motion. */
export function useAnimated(): boolean {
  const { reduceMotion } = useTheme();
  const visible = useVisible();
  const foreground = useForeground();
  return visible && foreground && !reduceMotion;
}
