import { StyleSheet } from "react-native";
import { useLargeText } from "@/hooks/useTheme";
import { RoundButton } from "./Button";
import { Inline, Stack } from "./Stack";
import { Text } from "./Text";
import { Titled } from "./Titled";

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
  const stepBy = (by: number) => onChange(Math.min(max, Math.max(min, value + by)));
  const what = label.toLowerCase();
  const stacked = useLargeText();
  return (
    <Inline wrap role="group" aria-label={label}>
      <Stack gap="none" style={[styles.words, stacked && styles.ownLine]}>
        <Titled title={label} detail={hint} />
      </Stack>
      <Inline gap="xs" style={styles.controls}>
        <RoundButton
          label={`Decrease ${what}`}
          icon="minus"
          disabled={value <= min}
          onPress={() => stepBy(-step)}
        />
        <Text variant="strong" center aria-live="polite" style={styles.value}>
          {shown}
        </Text>
        <RoundButton
          label={`Increase ${what}`}
          icon="plus"
          disabled={value >= max}
          onPress={() => stepBy(step)}
        />
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96, minWidth: 96 },
  ownLine: { flexBasis: "100%" },
  controls: { maxWidth: "100%" },
  value: { minWidth: 48 },
});
