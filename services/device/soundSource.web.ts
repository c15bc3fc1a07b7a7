import { Asset } from "expo-asset";
import type { AudioSource } from "expo-audio";

/** A player asks for its file in ranges, which the service worker does not serve; so the file is fetched whole. */
export async function soundSource(file: number): Promise<AudioSource> {
  const response = await fetch(Asset.fromModule(file).uri);
  return URL.createObjectURL(await response.blob());
}
