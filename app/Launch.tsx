import Feather from "@expo/vector-icons/Feather";
import { loadAsync, useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { useStore } from "zustand";
import { fonts } from "@/constants/type";
import { createAnalyticsQueue } from "@/services/device/analytics";
import { browserStorage } from "@/services/device/browserStorage";
import { deviceCalendar } from "@/services/device/calendar";
import { deviceClock } from "@/services/device/clock";
import { copyStore } from "@/services/device/copyStore";
import { deviceFeedback } from "@/services/device/feedback";
import { deviceFiles } from "@/services/device/files";
import { newId } from "@/services/device/ids";
import { reloadApp } from "@/services/device/reload";
import { storageBackend } from "@/services/device/storageBackend";
import { createPagedStore } from "@/services/storage/pagedStore";
import { yieldToUi } from "@/services/utils/yieldToUi";
import { Root } from "./Root";
import { start } from "./start";
import { fetchLaterParts } from "./useLaterParts";

// The data and the fonts are asked for before anything else is set up, so that they arrive meanwhile.
const services = start({
  store: createPagedStore(storageBackend, newId),
  copyStore,
  calendar: deviceCalendar,
  browserStorage,
  files: deviceFiles,
  clock: deviceClock,
  feedback: deviceFeedback,
  analytics: createAnalyticsQueue(),
  random: () => Math.random(),
  newId,
  reloadApp,
});

const FONT_FILES = {
  [fonts.display]: require("@expo-google-fonts/lilita-one/400Regular/LilitaOne_400Regular.ttf"),
  [fonts.regular]: require("@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf"),
  [fonts.strong]: require("@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf"),
  ...Feather.font,
};

void preventAutoHideAsync();

void services.notices.attempt("The fonts did not load", () => loadAsync(FONT_FILES));

/** The app on a real device. The splash stays until the fonts and the data are in. */
export function Launch() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const dataLoading = useStore(services.database.state, ({ status }) => status === "loading");
  const fontsLoading = !fontsLoaded && !fontError;
  const ready = !fontsLoading && !dataLoading;

  useEffect(() => {
    if (!ready) return;
    hide();
    void services.notices.attempt("The other screens did not load", () => yieldToUi().then(fetchLaterParts));
  }, [ready]);

  return <Root services={services} fontsLoading={fontsLoading} />;
}
