import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { AppServicesContext } from "@/hooks/useApp";
import { useSystemTheme } from "@/hooks/useSystemTheme";
import { ThemeContext } from "@/hooks/useTheme";
import { LocalTimeContext, useWatchedLocalTime } from "@/hooks/useToday";
import { TimerBell } from "@/modules/focus/TimerBell";
import { TimerCheckpoints } from "@/modules/focus/TimerCheckpoints";
import { CrashBoundary } from "@/modules/recovery/CrashBoundary";
import { DailyCopy } from "@/modules/recovery/DailyCopy";
import { RepairNotice } from "@/modules/recovery/RepairNotice";
import { SaveFailure } from "@/modules/recovery/SaveFailure";
import { UnreadableData } from "@/modules/recovery/UnreadableData";
import { TimeZoneWarning } from "@/modules/travel/TimeZoneWarning";
import type { AppServices } from "@/services/appServices";
import { Banners } from "./Banners";
import { KeepInBrowser } from "./KeepInBrowser";
import { Navigation } from "./Navigation";
import { TimeZoneRecorder } from "./TimeZoneRecorder";

/** The frame is drawn at once, so that its libraries load while the fonts and the data do. */
export function Root({ services, fontsLoading }: { services: AppServices; fontsLoading?: boolean }) {
  const theme = useSystemTheme();
  const localTime = useWatchedLocalTime(services.clock);
  const status = useStore(services.database.state, (state) => (fontsLoading ? "loading" : state.status));
  return (
    <AppServicesContext value={services}>
      <ThemeContext value={theme}>
        <LocalTimeContext value={localTime}>
          <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.paper }]}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar style="auto" />
              <AboveKeyboard>
                {status === "unreadable" && <UnreadableData />}
                {status === "ready" && (
                  <>
                    <Banners>
                      <SaveFailure />
                      <RepairNotice />
                      <TimeZoneWarning />
                    </Banners>
                    <TimeZoneRecorder />
                    <TimerBell />
                    <TimerCheckpoints />
                    <DailyCopy />
                    {services.browserStorage && <KeepInBrowser storage={services.browserStorage} />}
                    <CrashBoundary>
                      <Navigation />
                    </CrashBoundary>
                  </>
                )}
              </AboveKeyboard>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </LocalTimeContext>
      </ThemeContext>
    </AppServicesContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
