import type { ComponentProps } from "react";
import { liveRegion } from "./screenReader";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** Text that a screen reader says when it appears or changes. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }) {
  useAnnouncement(props.children);
  // An alert is a live region already, and a more urgent one.
  return <Text {...(props.role !== "alert" && liveRegion)} {...props} />;
}
