// Whatever the wheel's first frame can do without. The web export keeps these in a second file; see later.tsx.
export { CustomizeSheet } from "@/modules/spin/CustomizeSheet";
export { FilterSheet } from "@/modules/spin/FilterSheet";
export { ActivitiesScreen } from "./screens/ActivitiesScreen";
export { ActivityHistoryScreen } from "./screens/ActivityHistoryScreen";
export { EditorScreen } from "./screens/EditorScreen";
export { FocusScreen } from "./screens/FocusScreen";
export { PoolScreen } from "./screens/PoolScreen";
export { PoolsScreen } from "./screens/PoolsScreen";
export { RulesScreen } from "./screens/RulesScreen";
export { SettingsScreen } from "./screens/SettingsScreen";
export { StatsScreen } from "./screens/StatsScreen";
export { TemplatesScreen } from "./screens/TemplatesScreen";
export { WeekScreen } from "./screens/WeekScreen";
