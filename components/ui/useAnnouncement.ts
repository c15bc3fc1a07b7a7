import { useEffect, useRef } from "react";
import { useVisible } from "@/hooks/useData";
import { announce } from "./screenReader";

/** Has a phone's screen reader say each new text once, as soon as its screen is in sight. */
export function useAnnouncement(text?: string) {
  const visible = useVisible();
  const said = useRef<string>(undefined);
  useEffect(() => {
    if (!visible || text === said.current) return;
    said.current = text;
    if (text) announce(text);
  }, [text, visible]);
}
