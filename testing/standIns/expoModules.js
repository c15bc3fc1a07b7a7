import { newId } from "../records";

/** A Jest module factory for each Expo module whose native side jest-expo leaves empty. They act on `phone`. */
export const expoModulesOn = (phone) => ({
  expo: () => ({
    ...jest.requireActual("expo"),
    reloadAppAsync: phone.reload,
    isRunningInExpoGo: () => false,
  }),
  "expo-audio": () => ({
    setAudioModeAsync: async () => {},
    createAudioPlayer: () => ({ seekTo: async () => {}, play: () => void phone.soundsPlayed++ }),
  }),
  "expo-calendar": () => ({ listEvents: phone.calendar.library.listEvents }),
  "expo-calendar/legacy": () => phone.calendar.library,
  "expo-crypto": () => ({ randomUUID: newId }),
  "expo-document-picker": () => ({
    async getDocumentAsync({ copyToCacheDirectory = true }) {
      if (!phone.fileToPick) return { canceled: true, assets: null };
      const { File, Paths } = phone.fileSystem;
      const { name, text } = phone.fileToPick;
      const folder = copyToCacheDirectory ? [Paths.cache, "DocumentPicker"] : ["content://downloads"];
      const file = new File(...folder, newId());
      await file.create({ intermediates: true });
      await file.write(text);
      return { canceled: false, assets: [{ uri: file.uri, name, size: file.size }] };
    },
  }),
  "expo-file-system": () => phone.fileSystem,
  "expo-haptics": () => ({
    ...jest.requireActual("expo-haptics"),
    performAndroidHapticsAsync: async () => {},
  }),
  "expo-localization": () => ({
    getCalendars: () => [{ timeZone: phone.timeZone, uses24hourClock: true, firstWeekday: 2 }],
  }),
  "expo-sharing": () => ({
    async shareAsync(uri) {
      const file = new phone.fileSystem.File(uri);
      phone.shared.push({ name: file.name, text: await file.text() });
    },
  }),
  "expo-splash-screen": () => ({
    preventAutoHideAsync: async () => true,
    hide: () => void (phone.isSplashUp = false),
  }),
});
