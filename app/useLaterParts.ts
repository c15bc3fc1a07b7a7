import * as parts from "./laterParts";

export type LaterParts = typeof parts;

/** A phone has one bundle, so the parts are always at hand. Each is still run only when it is first drawn. */
export const useLaterParts = (): LaterParts | undefined => parts;

export async function fetchLaterParts() {}
