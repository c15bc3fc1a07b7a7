import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Svg, { Line } from "react-native-svg";
import { Inline } from "@/components/ui/Stack";
import { radius, space, stroke } from "@/constants/layout";
import { drop } from "@/constants/shadow";
import { themedStyles, useTheme } from "@/hooks/useTheme";

const NOTCH = 9;

/** A card cut like a cinema ticket, with `stub` beyond its perforation. */
export function TicketCard({ children, stub, style, ...rest }: ViewProps & { stub: ReactNode }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.whole, style]} {...rest}>
      <Inline style={styles.card}>
        {children}
        <View aria-hidden style={styles.perforation}>
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Line
              x1="50%"
              x2="50%"
              y1={2}
              y2="100%"
              stroke={colors.outline}
              strokeWidth={stroke.regular}
              strokeDasharray="0.1 7"
              strokeLinecap="round"
            />
          </Svg>
        </View>
        {stub}
      </Inline>
      <View style={[styles.notch, styles.startNotch]} />
      <View style={[styles.notch, styles.endNotch]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  whole: { justifyContent: "center", marginBottom: drop.card },
  card: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.sm,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 ${drop.card}px 0 ${colors.shadow}`,
  },
  perforation: { alignSelf: "stretch", width: stroke.bold },
  notch: {
    position: "absolute",
    width: NOTCH,
    height: 2 * NOTCH,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.paper,
  },
  startNotch: { start: 0, borderStartWidth: 0, borderTopEndRadius: NOTCH, borderBottomEndRadius: NOTCH },
  endNotch: { end: 0, borderEndWidth: 0, borderTopStartRadius: NOTCH, borderBottomStartRadius: NOTCH },
}));
