import { Pressable, type PressableProps } from "react-native";
import { useFeedback } from "@/hooks/useFeedback";
import { onSpaceKey } from "./spaceKey";
import { useAimedPress } from "./useAimedPress";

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
  const aimedPress = useAimedPress(press);
  return (
    <Pressable
      role={role}
      onPress={aimedPress}
      disabled={disabled}
      {...(role !== "button" && !disabled && onSpaceKey(press))}
      {...rest}
    />
  );
}
