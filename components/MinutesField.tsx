import { type ComponentProps, useState } from "react";
import { Field } from "@/components/ui/Field";
import { readMinutes } from "@/services/time/minutes";

/** Typed minutes. `submit` passes them on if they will do, and shows the error in `field` if not. */
export function useTypedMinutes(initial?: number, most?: number) {
  const [text, setText] = useState(initial === undefined ? "" : String(initial));
  const [hasTried, setHasTried] = useState(false);
  // What is stored stands, also where it could not be typed.
  const { minutes, error } = Number(text) === initial ? { minutes: initial } : readMinutes(text, most);
  return {
    field: { value: text, error: hasTried ? error : undefined, onChangeText: setText },
    submit: (take: (minutes: number) => void) => (minutes === undefined ? setHasTried(true) : take(minutes)),
  };
}

export function MinutesField(props: ComponentProps<typeof Field>) {
  return <Field inputMode="numeric" returnKeyType="done" selectTextOnFocus {...props} />;
}
