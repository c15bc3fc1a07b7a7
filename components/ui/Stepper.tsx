import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLargeText } from "@/hooks/useTheme";
import { RoundButton } from "./Button";
import { adjustable, liveRegion } from "./screenReader";
import { Inline, Stack } from "./Stack";
import { Text } from "./Text";
import { TitleAndDetail } from "./TitleAndDetail";
import { useAnnouncement } from "./useAnnouncement";

interface Props {
  label: string;
  hint?: string;
  value: number;
  /** The value in words; the number itself if absent. */
  shown?: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, hint, value, shown = String(value), min, max, step = 1, onChange }: Props) {
  // A screen reader reads out a value that it adjusts, but not one that a button has changed.
  const [byButton, setByButton] = useState(false);
  useAnnouncement(byButton ? `${label}, ${shown}` : undefined);

  function move(direction: 1 | -1, how?: "button") {
    setByButton(how === "button");
    onChange(Math.min(max, Math.max(min, value + direction * step)));
  }

  const what = label.toLowerCase();
  const stacked = useLargeText();
  return (
    <Inline wrap role="group" aria-label={label}>
      <Stack gap="none" style={[styles.words, stacked && styles.ownLine]}>
        <TitleAndDetail title={label} detail={hint} />
      </Stack>
      <Inline gap="xs" style={styles.controls}>
        <RoundButton
          label={`Decrease ${what}`}
          icon="minus"
          disabled={value <= min}
          onPress={() => move(-1, "button")}
        />
        <View style={styles.value} {...adjustable(label, shown, move)}>
          <Text variant="strong" center {...liveRegion}>
            {shown}
          </Text>
        </View>
        <RoundButton
          label={`Increase ${what}`}
          icon="plus"
          disabled={value >= max}
          onPress={() => move(1, "button")}
        />
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96, minWidth: 96 },
  ownLine: { flexBasis: "100%" },
  controls: { maxWidth: "100%" },
  value: { flexShrink: 1, minWidth: 48 },
});
