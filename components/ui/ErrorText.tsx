import { capitalized } from "@/services/text/wording";
import { Text } from "./Text";

/** An error beside what caused it. Nothing shows without a message. */
export function ErrorText({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="assertive" variant="label" tone="accent">
      {capitalized(message)}
    </Text>
  );
}
