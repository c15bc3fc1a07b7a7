import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { Glyph, type GlyphName } from "@/components/ui/Glyph";
import { tabPlace } from "@/components/ui/screenReader";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { paint } from "@/constants/colors";
import { radius, stroke } from "@/constants/layout";
import { drop } from "@/constants/shadow";
import type { TabRoutes } from "@/hooks/useGo";
import { themedStyles, useTheme } from "@/hooks/useTheme";

const ICONS: Record<keyof TabRoutes, GlyphName> = {
  Spin: "target",
  Week: "calendar",
  Activities: "list",
  Stats: "bar-chart-2",
  Settings: "settings",
};

interface TabProps {
  name: keyof TabRoutes;
  index: number;
  count: number;
  selected: boolean;
  routeKey: string;
  navigation: BottomTabBarProps["navigation"];
}

function TabButton({ name, index, count, selected, routeKey, navigation }: TabProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const highlight = isDark ? paint.red : paint.gold;

  function open() {
    // On the current tab, the event takes its stack back to the first screen.
    navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Touch
      role="tab"
      aria-label={name}
      aria-selected={selected}
      {...tabPlace(index, count)}
      onPress={open}
      style={({ pressed }) => [styles.tab, selected && styles.selected, pressed && styles.pressed]}
    >
      <Glyph name={ICONS[name]} color={selected ? highlight : colors.text} />
      <Text variant="tiny" color={selected ? colors.onChosen : colors.text}>
        {name}
      </Text>
    </Touch>
  );
}

export function TabBar({ state, navigation }: Pick<BottomTabBarProps, "state" | "navigation">) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabRoutes}
          index={index}
          count={state.routes.length}
          selected={index === state.index}
          routeKey={route.key}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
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
