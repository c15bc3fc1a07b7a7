import type { KeyboardEvent } from "react";

/** An <input> turns pasted line breaks into spaces, so this is a <textarea> in which Enter submits. */
export const oneLineProps = ({ onSubmitEditing }: { onSubmitEditing?: () => void }) => ({
  multiline: true,
  rows: 1,
  style: { fieldSizing: "content", maxHeight: 132 },
  onKeyPress(event: KeyboardEvent) {
    if (event.key !== "Enter" || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onSubmitEditing?.();
  },
});
