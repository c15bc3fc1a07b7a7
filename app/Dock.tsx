import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useEffect, useState } from "react";
import { Keyboard, View } from "react-native";
import { Glyph, type GlyphName } from "@/components/ui/Glyph";
import { outOfSight } from "@/components/ui/hiding";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { paint } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/layout";
import { drop } from "@/constants/shadow";
import { useSelected, useVisible } from "@/hooks/useData";
import type { TabRoutes } from "@/hooks/useGo";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { TimerPill } from "@/modules/focus/TimerPill";

const ICONS: Record<keyof TabRoutes, GlyphName> = {
  Spin: "target",
  Week: "calendar",
  Activities: "list",
  Stats: "bar-chart-2",
  Settings: "settings",
};

function useKeyboardShown() {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setShown(true)),
      Keyboard.addListener("keyboardDidHide", () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}

function TabButton({
  name,
  selected,
  onPress,
}: {
  name: keyof TabRoutes;
  selected: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const highlight = isDark ? paint.red : paint.gold;
  return (
    <Touch
      role="tab"
      aria-label={name}
      aria-selected={selected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, selected && styles.selected, pressed && styles.pressed]}
    >
      <Glyph name={ICONS[name]} color={selected ? highlight : colors.text} />
      <Text variant="tiny" color={selected ? colors.onChosen : colors.text}>
        {name}
      </Text>
    </Touch>
  );
}

/** The floating tab bar, with the running timer above it. It makes way for the keyboard. */
export function Dock({ state, navigation, insets, onHeight }: Props) {
  const styles = useStyles();
  const timer = useSelected((data) => data.device.timer);
  const typing = useKeyboardShown();
  const visible = useVisible();

  function open({ key, name }: (typeof state.routes)[number]) {
    // On the current tab, the event takes its stack back to the first screen.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      style={[
        styles.dock,
        !visible && outOfSight,
        !typing && { paddingBottom: Math.max(insets.bottom, space.sm) + drop.card },
      ]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && onHeight(nativeEvent.layout.height)}
    >
      {!typing && timer && <TimerPill timer={timer} />}
      {!typing && (
        <View role="tablist" style={styles.bar}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              name={route.name as keyof TabRoutes}
              selected={index === state.index}
              onPress={() => open(route)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

type Props = BottomTabBarProps & { onHeight: (height: number) => void };

const useStyles = themedStyles((colors) => ({
  dock: {
    position: "absolute",
    right: space.sm,
    bottom: 0,
    left: space.sm,
    gap: space.xs,
    paddingTop: space.xs,
  },
  bar: {
    height: 60,
    flexDirection: "row",
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 ${drop.card}px 0 ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    minWidth: 50,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.chosen },
  pressed: { transform: [{ scale: 0.92 }] },
}));
