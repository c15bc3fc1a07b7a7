import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, useState } from "react";
import { OverlayHost } from "@/components/ui/OverlayHost";
import { DockHeightContext, VisibilityProvider } from "@/components/ui/Screen";
import type { ActivitiesRoutes, RootRoutes, SpinRoutes, TabRoutes } from "@/hooks/useGo";
import { useTheme } from "@/hooks/useTheme";
import { useLocalTime } from "@/hooks/useToday";
import { StartAndFinishProvider } from "@/modules/done/StartAndFinishProvider";
import { zoneKey } from "@/services/time/timeZones";
import { Dock } from "./Dock";
import { linking } from "./linking";
import { ActivitiesScreen } from "./screens/ActivitiesScreen";
import { ActivityHistoryScreen } from "./screens/ActivityHistoryScreen";
import { EditorScreen } from "./screens/EditorScreen";
import { FocusScreen } from "./screens/FocusScreen";
import { PoolScreen } from "./screens/PoolScreen";
import { PoolsScreen } from "./screens/PoolsScreen";
import { RulesScreen } from "./screens/RulesScreen";
import { SettingsScreen } from "./screens/SettingsScreen";
import { SpinScreen } from "./screens/SpinScreen";
import { StatsScreen } from "./screens/StatsScreen";
import { TemplatesScreen } from "./screens/TemplatesScreen";
import { WeekScreen } from "./screens/WeekScreen";
import { stackOptions } from "./stackOptions";

const RootStack = createNativeStackNavigator<RootRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();
const SpinStack = createNativeStackNavigator<SpinRoutes>();
const ActivitiesStack = createNativeStackNavigator<ActivitiesRoutes>();

const NO_HEADER = { headerShown: false };
const DOCUMENT_TITLE = { formatter: () => "Random Task Picker" };
const USUAL_DOCK_HEIGHT = 76;
const withVisibility = ({ children }: { children: ReactNode }) => (
  <VisibilityProvider>{children}</VisibilityProvider>
);

/** What a tab has worked out about days and times holds for one time zone, so it starts afresh in another. */
function InZone({ children }: { children: ReactNode }) {
  return <VisibilityProvider key={zoneKey(useLocalTime().offsets)}>{children}</VisibilityProvider>;
}
const inZone = ({ children }: { children: ReactNode }) => <InZone>{children}</InZone>;

// `getComponent` leaves a screen's code unrun until the screen is opened.

function SpinTab() {
  return (
    <SpinStack.Navigator screenOptions={stackOptions} screenLayout={withVisibility}>
      <SpinStack.Screen name="Wheel" component={SpinScreen} />
      <SpinStack.Screen name="Pools" getComponent={() => PoolsScreen} />
      <SpinStack.Screen name="Pool" getComponent={() => PoolScreen} />
    </SpinStack.Navigator>
  );
}

function ActivitiesTab() {
  return (
    <ActivitiesStack.Navigator screenOptions={stackOptions} screenLayout={withVisibility}>
      <ActivitiesStack.Screen name="ActivityList" getComponent={() => ActivitiesScreen} />
      <ActivitiesStack.Screen name="Pools" getComponent={() => PoolsScreen} />
      <ActivitiesStack.Screen name="Pool" getComponent={() => PoolScreen} />
      <ActivitiesStack.Screen name="Templates" getComponent={() => TemplatesScreen} />
    </ActivitiesStack.Navigator>
  );
}

function Tabs() {
  const [dockHeight, setDockHeight] = useState(USUAL_DOCK_HEIGHT);
  return (
    <DockHeightContext value={dockHeight}>
      <Tab.Navigator
        screenOptions={NO_HEADER}
        screenLayout={inZone}
        tabBar={(props) => <Dock {...props} onHeight={setDockHeight} />}
      >
        <Tab.Screen name="Spin" component={SpinTab} />
        <Tab.Screen name="Week" getComponent={() => WeekScreen} />
        <Tab.Screen name="Activities" component={ActivitiesTab} />
        <Tab.Screen name="Stats" getComponent={() => StatsScreen} />
        <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tab.Navigator>
    </DockHeightContext>
  );
}

export function Navigation() {
  const { colors, isDark } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.paper },
  };
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <StartAndFinishProvider>
        <OverlayHost>
          <RootStack.Navigator screenOptions={stackOptions} screenLayout={withVisibility}>
            <RootStack.Screen name="Tabs" component={Tabs} />
            <RootStack.Screen name="Editor" getComponent={() => EditorScreen} />
            <RootStack.Screen name="Rules" getComponent={() => RulesScreen} />
            <RootStack.Screen name="Focus" getComponent={() => FocusScreen} />
            <RootStack.Screen name="History" getComponent={() => ActivityHistoryScreen} />
          </RootStack.Navigator>
        </OverlayHost>
      </StartAndFinishProvider>
    </NavigationContainer>
  );
}
