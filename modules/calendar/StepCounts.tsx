import { StyleSheet, View } from "react-native";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/layout";
import { useLargeText } from "@/hooks/useTheme";
import type { Step } from "@/services/calendar/compare";

const KINDS = [
  { kind: "new", label: "new", fill: paint.olive },
  { kind: "changed", label: "changed", fill: paint.gold },
  { kind: "removed", label: "removed", fill: paint.pink },
  { kind: "same", label: "the same", fill: paint.sand },
];

export function StepCounts({ steps }: { steps: readonly Step[] }) {
  const flexBasis = useLargeText() ? "45%" : 0;
  return (
    <Inline wrap gap="xs">
      {KINDS.map(({ kind, label, fill }) => {
        const count = steps.filter((step) => step.kind === kind).length;
        return (
          <View
            key={kind}
            accessible
            role="img"
            aria-label={`${count} ${label}`}
            style={[styles.tile, { flexBasis, backgroundColor: fill }]}
          >
            <Text variant="heading" color={paint.ink}>
              {count}
            </Text>
            <Text variant="label" color={paint.ink}>
              {label}
            </Text>
          </View>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: stroke.regular,
    borderColor: paint.ink,
  },
});
