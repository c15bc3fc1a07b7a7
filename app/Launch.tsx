import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { useStore } from "zustand";
import { fonts } from "@/constants/type";
import { createAnalyticsQueue } from "@/services/analytics/analytics";
import { deviceCalendar } from "@/services/device/calendar";
import { deviceClock } from "@/services/device/clock";
import { deviceFeedback } from "@/services/device/feedback";
import { deviceFiles } from "@/services/device/files";
import { newId } from "@/services/device/ids";
import { deviceShelf } from "@/services/device/shelf";
import { createPagedStore } from "@/services/storage/pagedStore";
import { Root } from "./Root";
import { start } from "./start";

const FONT_FILES = {
  [fonts.display]: require("@expo-google-fonts/lilita-one/400Regular/LilitaOne_400Regular.ttf"),
  [fonts.regular]: require("@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf"),
  [fonts.strong]: require("@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf"),
  ...Feather.font,
};

void preventAutoHideAsync();

const running = start({
  store: createPagedStore(deviceShelf, newId),
  calendar: deviceCalendar,
  files: deviceFiles,
  clock: deviceClock,
  feedback: deviceFeedback,
  analytics: createAnalyticsQueue(),
  random: () => Math.random(),
  newId,
});

/** The app on a real device. The splash stays until the fonts and the data are in. */
export function Launch() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const dataLoading = useStore(running.database.state, ({ status }) => status === "loading");
  const ready = (fontsLoaded || fontError !== null) && !dataLoading;

  useEffect(() => {
    if (ready) hide();
    if (fontError)
      running.notices.show({ text: `The fonts did not load: ${fontError.message}`, isError: true });
  }, [ready, fontError]);

  return ready ? <Root running={running} /> : null;
}
