import { StyleSheet } from "react-native";
import { paint, swatches } from "@/constants/colors";
import { radius, stroke, TOUCH } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { Glyph } from "./Glyph";
import { Inline } from "./Stack";
import { Touch } from "./Touch";

export function SwatchPicker({ value, onChange }: { value: string; onChange: (color: string) => void }) {
  const { colors } = useTheme();
  return (
    <Inline wrap role="radiogroup" aria-label="Color">
      {swatches.map(({ color, name }) => {
        const chosen = color === value.toUpperCase();
        return (
          <Touch
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={chosen}
            onPress={() => onChange(color)}
            style={({ pressed }) => [
              styles.swatch,
              { backgroundColor: color, borderColor: chosen ? colors.text : colors.outline },
              pressed && styles.pressed,
            ]}
          >
            {chosen && <Glyph name="check" size={24} color={paint.ink} />}
          </Touch>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH,
    height: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: stroke.regular,
  },
  pressed: { transform: [{ scale: 0.9 }] },
});
