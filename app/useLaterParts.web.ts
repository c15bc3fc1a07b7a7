import { useEffect, useState } from "react";
import type * as Parts from "./laterParts";

let arrived: typeof Parts | undefined;

export async function fetchLaterParts() {
  arrived ??= await import("./laterParts").catch((cause) => {
    throw new Error("the download broke off, so check your connection", { cause });
  });
}

/** The parts, once they have arrived. If they cannot be fetched it throws, and is tried again when next drawn. */
export function useLaterParts() {
  const [{ parts, error }, setState] = useState<{ parts?: typeof Parts; error?: unknown }>({
    parts: arrived,
  });
  useEffect(() => {
    if (parts) return;
    fetchLaterParts().then(
      () => setState({ parts: arrived }),
      (failure) => setState({ error: failure }),
    );
  }, [parts]);
  if (error) throw error;
  return parts;
}
