import { useEffect, useState } from "react";
import { create } from "zustand";
import type * as Parts from "./laterParts";

const useArrived = create<{ parts?: typeof Parts }>(() => ({}));

export async function fetchLaterParts() {
  const parts = await import("./laterParts").catch((cause) => {
    throw new Error("the download broke off, so check your connection", { cause });
  });
  useArrived.setState({ parts });
}

export const useHasLaterParts = () => useArrived(({ parts }) => !!parts);

/** The parts, once they have arrived. If they cannot be fetched it throws, and is tried again when next drawn. */
export function useLaterParts() {
  const parts = useArrived((arrived) => arrived.parts);
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    if (!parts) fetchLaterParts().catch(setError);
  }, [parts]);
  if (error) throw error;
  return parts;
}
