import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G } from "react-native-svg";
import { paint } from "@/constants/colors";
import type { Box } from "./geometry";

/** Fills its parent with the part of a drawing inside `box`. Shapes get the round ink outline unless they say otherwise. */
export function Drawing({ box, line = 2, children }: { box: Box; line?: number; children: ReactNode }) {
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox={box.join(" ")}>
        <G fill="none" stroke={paint.ink} strokeWidth={line} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { position: "absolute", inset: 0, pointerEvents: "none" } });
