import { Pressable, type PressableProps } from "react-native";
import { useFeedback } from "@/hooks/useFeedback";
import { onSpaceKey } from "./spaceKey";
import { useDoubleTapGuard } from "./useDoubleTapGuard";

export interface TouchProps extends Omit<PressableProps, "onPress"> {
  onPress: () => void;
}

/** What every control is made of: a role, a light haptic and the keyboard. */
export function Touch({ role = "button", onPress, disabled, ...rest }: TouchProps) {
  const cue = useFeedback();
  const press = () => {
    cue("tap");
    onPress();
  };
  const guardedPress = useDoubleTapGuard(press);
  return (
    <Pressable
      role={role}
      onPress={guardedPress}
      disabled={disabled}
      {...(role !== "button" && !disabled && onSpaceKey(press))}
      {...rest}
    />
  );
}
