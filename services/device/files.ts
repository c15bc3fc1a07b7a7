import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { FILE_TYPES } from "./fileTypes";
import type { Files } from "./types";

const sharedCopies = () => new Directory(Paths.cache, "shared");
const pickedCopies = () => new Directory(Paths.cache, "DocumentPicker");

export const deviceFiles: Files = {
  async share({ name, type, text }) {
    const folder = sharedCopies();
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    await file.write(text);
    await shareAsync(file.uri, FILE_TYPES[type]);
  },
  async pick() {
    const { assets } = await getDocumentAsync({
      // Android often mislabels JSON, so any file can be picked and is judged by its content.
      type: "*/*",
      // In Expo Go on Android, the copy would lie outside the folders that the app may read.
      copyToCacheDirectory: Platform.OS === "ios",
    });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, arrayBuffer: () => file.arrayBuffer() };
  },
  async clearCache() {
    for (const folder of [sharedCopies(), pickedCopies()]) if (folder.exists) await folder.delete();
  },
};
