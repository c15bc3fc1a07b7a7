import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "@/components/ui/Column";
import { useKeyboardShown } from "@/components/ui/keyboard";
import { space } from "@/constants/layout";

/** Warnings that stay above every screen. A screen keeps clear of the status bar itself, so that strip of it goes behind them. */
export function Banners({ children }: { children: ReactNode }) {
  const top = Math.max(useSafeAreaInsets().top, space.sm);
  // Above a keyboard, a small phone has room for the field or a banner, but not both.
  const typing = useKeyboardShown();
  return (
    <Column style={[styles.banners, { paddingTop: top, marginBottom: -top }, typing && styles.away]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banners: { zIndex: 1, gap: space.sm, paddingHorizontal: space.sm },
  away: { display: "none" },
});
