import type { TextInputProps } from "react-native";

/** iOS turns pasted line breaks into spaces unless the field is multiline. Enter still submits. */
export const oneLineProps = ({ submitBehavior = "blurAndSubmit" }: TextInputProps): TextInputProps => ({
  multiline: true,
  submitBehavior,
  style: { maxHeight: 132 },
});
