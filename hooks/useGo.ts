import { type NavigationProp, type NavigatorScreenParams, useNavigation } from "@react-navigation/native";

/** Spin and Activities each stack these on their own first screen, so Back leads to where the user came from. */
type PoolRoutes = {
  Pools: undefined;
  Pool: { poolId: string };
};

export type SpinRoutes = PoolRoutes & { Wheel: undefined };

export type ActivitiesRoutes = PoolRoutes & { ActivityList: undefined; Templates: undefined };

export type TabRoutes = {
  Spin: NavigatorScreenParams<SpinRoutes> | undefined;
  Week: undefined;
  Activities: NavigatorScreenParams<ActivitiesRoutes> | undefined;
  Stats: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Editor: { activityId?: string; poolId?: string } | undefined;
  /** `ahead` counts weeks from this one: the week that Generate should plan. */
  Rules: { ahead?: string } | undefined;
  Focus: undefined;
  History: { activityId: string };
};

/** Every way from one screen to another. */
export function useGo() {
  const navigation = useNavigation<NavigationProp<RootRoutes & PoolRoutes>>();
  const toTabs = (params: RootRoutes["Tabs"]) => navigation.navigate("Tabs", params, { pop: true });
  const toActivities = (params: NavigatorScreenParams<ActivitiesRoutes>) =>
    toTabs({ screen: "Activities", params });

  return {
    back: () => navigation.goBack(),
    /** Back to the tab that was open. Unlike `back`, it does no more when called twice. */
    tabs: () => toTabs(undefined),
    /** Stays on Settings, and has every tab forget its place and its filters. */
    settingsAfresh: () =>
      navigation.getParent()?.reset({ routes: [{ name: "Tabs", params: { screen: "Settings" } }] }),
    spin: () => toTabs({ screen: "Spin", params: { screen: "Wheel", pop: true } }),
    week: () => toTabs({ screen: "Week" }),
    activities: () => toActivities({ screen: "ActivityList", pop: true }),
    /** These two open in the caller's tab, which must be Spin or Activities. */
    pools: () => navigation.navigate("Pools", undefined, { pop: true }),
    pool: (poolId: string) => navigation.navigate("Pool", { poolId }, { pop: true }),
    templates: () => toActivities({ screen: "Templates", initial: false, pop: true }),
    editor: (params?: RootRoutes["Editor"]) => navigation.navigate("Editor", params),
    rules: (weeksAhead: number) =>
      navigation.navigate("Rules", weeksAhead > 0 ? { ahead: String(weeksAhead) } : undefined),
    history: (activityId: string) => navigation.navigate("History", { activityId }),
    focus: () => navigation.navigate("Focus"),
  };
}
