import { getPathFromState, getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import type { RootRoutes } from "@/hooks/useGo";

const PREFIX = "?at=";

type State = ReturnType<typeof getStateFromPath>;
const nested = (name: string, state?: State): State => ({ routes: [{ name, state }] });

/** The route travels in the query, so a reload works on any static server. */
export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ["randomtaskpicker://"],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Spin: {
            initialRouteName: "Wheel",
            screens: { Wheel: "", Pools: "spin/pools", Pool: "spin/pools/:poolId" },
          },
          Week: "week",
          Activities: {
            initialRouteName: "ActivityList",
            screens: {
              ActivityList: "activities",
              Pools: "pools",
              Pool: "pools/:poolId",
              Templates: "templates",
            },
          },
          Stats: "stats",
          Settings: "settings",
        },
      },
      Editor: "edit",
      Rules: "rules",
      Focus: "focus",
      History: "history/:activityId",
    },
  },
  getPathFromState(state, config) {
    const path = getPathFromState(state, config).slice(1);
    return path ? `/${PREFIX}${path.replace("?", "&")}` : "/";
  },
  getStateFromPath(path, config) {
    // Most starts are on the wheel, and are spared setting up the parser.
    if (!path.includes(PREFIX)) return nested("Tabs", nested("Spin", nested("Wheel")));
    const route = path.slice(path.indexOf(PREFIX) + PREFIX.length);
    return getStateFromPath(`/${route.replace("&", "?")}`, config);
  },
};
