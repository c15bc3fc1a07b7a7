import { useStore } from "zustand";
import { Warning } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useApp } from "@/hooks/useApp";
import { CleanupError } from "@/services/storage/store";
import { shorten } from "@/services/text/characters";
import { capitalized, causeOf } from "@/services/text/wording";

const LONGEST_CAUSE = 120;

/** Stays above every screen for as long as a save is unfinished. */
export function SaveFailure() {
  const { database } = useApp();
  const error = useStore(database.state, (state) => state.saveError);
  if (!error) return null;
  const title =
    error instanceof CleanupError
      ? "Saved, but old data is not removed yet"
      : "Your changes are not saved yet";
  return (
    <Warning title={title} lines={[capitalized(shorten(causeOf(error), LONGEST_CAUSE))]}>
      <Button label="Retry" onPress={database.flush} />
    </Warning>
  );
}
