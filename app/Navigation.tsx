import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer, useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { dormantStyle } from "@/components/ui/hiding";
import { OverlayHost } from "@/components/ui/OverlayHost";
import { DockHeightContext, VisibilityProvider } from "@/components/ui/Screen";
import type { ActivitiesRoutes, RootRoutes, SpinRoutes, TabRoutes } from "@/hooks/useGo";
import { useTheme } from "@/hooks/useTheme";
import { useLocalTime } from "@/hooks/useToday";
import { StartAndFinishProvider } from "@/modules/done/StartAndFinishProvider";
import { zoneKey } from "@/services/time/timeZones";
import { Dock } from "./Dock";
import { drawnAhead, useDrawAheadOptions } from "./drawAhead";
import { later } from "./later";
import { linking } from "./linking";
import { SpinScreen } from "./screens/SpinScreen";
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

function TabPage({ children }: { children: ReactNode }) {
  // What a tab has worked out about days and times holds for one time zone, so it starts afresh in another.
  const zone = zoneKey(useLocalTime().offsets);
  const isFocused = useIsFocused();
  return (
    <View style={[StyleSheet.absoluteFill, !isFocused && dormantStyle]}>
      <VisibilityProvider key={zone}>{children}</VisibilityProvider>
    </View>
  );
}
const asTabPage = ({ children }: { children: ReactNode }) => <TabPage>{children}</TabPage>;

const ActivitiesScreen = drawnAhead(later("ActivitiesScreen"));
const ActivityHistoryScreen = later("ActivityHistoryScreen");
const EditorScreen = later("EditorScreen");
const FocusScreen = later("FocusScreen");
const PoolScreen = later("PoolScreen");
const PoolsScreen = later("PoolsScreen");
const RulesScreen = later("RulesScreen");
const SettingsScreen = later("SettingsScreen");
const StatsScreen = later("StatsScreen");
const TemplatesScreen = later("TemplatesScreen");
const WeekScreen = drawnAhead(later("WeekScreen"));

function SpinTab() {
  return (
    <SpinStack.Navigator screenOptions={stackOptions} screenLayout={withVisibility}>
      <SpinStack.Screen name="Wheel" component={SpinScreen} />
      <SpinStack.Screen name="Pools" component={PoolsScreen} />
      <SpinStack.Screen name="Pool" component={PoolScreen} />
    </SpinStack.Navigator>
  );
}

function ActivitiesTab() {
  return (
    <ActivitiesStack.Navigator screenOptions={stackOptions} screenLayout={withVisibility}>
      <ActivitiesStack.Screen name="ActivityList" component={ActivitiesScreen} />
      <ActivitiesStack.Screen name="Pools" component={PoolsScreen} />
      <ActivitiesStack.Screen name="Pool" component={PoolScreen} />
      <ActivitiesStack.Screen name="Templates" component={TemplatesScreen} />
    </ActivitiesStack.Navigator>
  );
}

function Tabs() {
  const [dockHeight, setDockHeight] = useState(USUAL_DOCK_HEIGHT);
  const drawAhead = useDrawAheadOptions();
  return (
    <DockHeightContext value={dockHeight}>
      <Tab.Navigator
        screenOptions={NO_HEADER}
        screenLayout={asTabPage}
        tabBar={(props) => <Dock {...props} onHeight={setDockHeight} />}
      >
        <Tab.Screen name="Spin" component={SpinTab} />
        <Tab.Screen name="Week" component={WeekScreen} options={drawAhead} />
        <Tab.Screen name="Activities" component={ActivitiesTab} options={drawAhead} />
        <Tab.Screen name="Stats" component={StatsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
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
            <RootStack.Screen name="Editor" component={EditorScreen} />
            <RootStack.Screen name="Rules" component={RulesScreen} />
            <RootStack.Screen name="Focus" component={FocusScreen} />
            <RootStack.Screen name="History" component={ActivityHistoryScreen} />
          </RootStack.Navigator>
        </OverlayHost>
      </StartAndFinishProvider>
    </NavigationContainer>
  );
}
