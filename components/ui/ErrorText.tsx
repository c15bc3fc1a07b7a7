import { capitalized } from "@/services/text/wording";
import { LiveText } from "./LiveText";

/** An error beside what caused it. Nothing shows without a message. */
export function ErrorText({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <LiveText role="alert" variant="label" tone="accent">
      {capitalized(message)}
    </LiveText>
  );
}
