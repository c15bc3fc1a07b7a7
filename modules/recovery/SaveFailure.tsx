import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Warning } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { space } from "@/constants/layout";
import { useApp } from "@/hooks/useApp";
import { capitalized, causeOf } from "@/services/text/wording";

/** Stays above every screen for as long as some change is only in memory. */
export function SaveFailure() {
  const { database } = useApp();
  const error = useStore(database.state, (state) => state.saveError);
  const { top } = useSafeAreaInsets();
  if (!error) return null;
  return (
    <View style={{ padding: space.sm, paddingTop: top + space.sm }}>
      <Warning title="Your changes are not saved yet" lines={[capitalized(causeOf(error))]}>
        <Button label="Retry" onPress={database.flush} />
      </Warning>
    </View>
  );
}
