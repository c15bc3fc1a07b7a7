import type { KeyboardEvent } from "react";

/** react-native-web gives Space to buttons only; radios, switches, checkboxes and tabs need it as well. */
export const onSpaceKey = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) press();
  },
});
