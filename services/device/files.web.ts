import { getDocumentAsync } from "expo-document-picker";
import { FILE_TYPES } from "./fileTypes";
import type { Files } from "./types";

const DOWNLOAD_GRACE_MS = 10_000;

export const deviceFiles: Files = {
  async share({ name, type, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[type].mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },
  pick: async () => (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0]?.file,
  // A browser keeps no copies.
  clearCache: async () => undefined,
};
