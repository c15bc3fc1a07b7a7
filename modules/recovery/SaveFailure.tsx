import { useStore } from "zustand";
import { Warning } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useApp } from "@/hooks/useApp";
import { capitalized, causeOf } from "@/services/text/wording";

/** Stays above every screen for as long as some change is only in memory. */
export function SaveFailure() {
  const { database } = useApp();
  const error = useStore(database.state, (state) => state.saveError);
  if (!error) return null;
  return (
    <Warning title="Your changes are not saved yet" lines={[capitalized(causeOf(error))]}>
      <Button label="Retry" onPress={database.flush} />
    </Warning>
  );
}
