import type { AudioSource } from "expo-audio";

export const soundSource = async (file: number): Promise<AudioSource> => file;
