import { useEffect } from "react";
import { useApp } from "@/hooks/useApp";

/** Keeps the daily safety copy fresh for as long as the data is open. */
export function DailyCopy() {
  const { safetyCopies } = useApp();
  useEffect(() => safetyCopies.keepFresh(), [safetyCopies]);
  return null;
}
