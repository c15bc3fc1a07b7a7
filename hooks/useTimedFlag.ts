import { useEffect, useState } from "react";

/** A flag that `raise` sets and that falls by itself after `ms`. */
export function useTimedFlag(ms: number) {
  const [raisedBy, setRaisedBy] = useState<object>();
  useEffect(() => {
    if (!raisedBy) return;
    const timer = setTimeout(() => setRaisedBy(undefined), ms);
    return () => clearTimeout(timer);
  }, [raisedBy, ms]);
  return [raisedBy !== undefined, () => setRaisedBy({})] as const;
}
