import type { ComponentProps, ComponentType } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { type LaterParts, useLaterParts } from "./useLaterParts";

function Waiting() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.text} style={styles.waiting} />;
}

/** Stands for one of `laterParts.ts`. Unlike `React.lazy`, it draws at once if the part has arrived, and can try again. */
export function later<Name extends keyof LaterParts>(name: Name) {
  type Props = ComponentProps<LaterParts[Name]> & object;
  return function Later(props: Props) {
    const Part = useLaterParts()?.[name] as ComponentType<Props> | undefined;
    return Part ? <Part {...props} /> : <Waiting />;
  };
}

const styles = StyleSheet.create({ waiting: { position: "absolute", inset: 0, pointerEvents: "none" } });
