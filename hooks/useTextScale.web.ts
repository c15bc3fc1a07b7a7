/** A browser leaves sizes in pixels alone, so the app applies the user's font size. */
export const SYSTEM_SCALES_TEXT: boolean = false;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = (): number => scale;
