import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { TABLET } from "@/constants/layout";
import { Stack } from "./Stack";

/** Side by side on a tablet, and one below the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second?: ReactNode }) {
  const fits = useWindowDimensions().width >= TABLET;
  return (
    <Stack style={fits && styles.sideBySide}>
      <Stack grow={fits}>{first}</Stack>
      {second && <Stack grow={fits}>{second}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: "row", alignItems: "flex-start" } });
