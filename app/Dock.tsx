import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";
import { Column } from "@/components/ui/Column";
import { hiddenStyle } from "@/components/ui/hiding";
import { useKeyboardShown } from "@/components/ui/keyboard";
import { space } from "@/constants/layout";
import { drop } from "@/constants/shadow";
import { useSelected, useVisible } from "@/hooks/useData";
import { TimerPill } from "@/modules/focus/TimerPill";
import { TabBar } from "./TabBar";

/** The floating tab bar, with the running timer above it. It makes way for the keyboard. */
export function Dock({ state, navigation, insets, onHeight }: Props) {
  const timer = useSelected((data) => data.device.timer);
  const typing = useKeyboardShown();
  const visible = useVisible();

  return (
    <View
      style={[
        styles.dock,
        !visible && hiddenStyle,
        !typing && { paddingBottom: Math.max(insets.bottom, space.sm) + drop.card },
      ]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && onHeight(nativeEvent.layout.height)}
    >
      {!typing && timer && (
        <Column>
          <TimerPill timer={timer} />
        </Column>
      )}
      {!typing && (
        <Column>
          <TabBar state={state} navigation={navigation} />
        </Column>
      )}
    </View>
  );
}

type Props = BottomTabBarProps & { onHeight: (height: number) => void };

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    right: space.sm,
    bottom: 0,
    left: space.sm,
    gap: space.xs,
    paddingTop: space.xs,
  },
});
