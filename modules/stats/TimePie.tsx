import { StyleSheet, View } from "react-native";
import { Circle } from "react-native-svg";
import { Drawing } from "@/components/art/Drawing";
import { WHEEL } from "@/components/art/geometry";
import { Wedges } from "@/components/art/Wedges";
import { Card } from "@/components/ui/Card";
import { Dot } from "@/components/ui/Dot";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { Stats } from "@/services/history/stats";
import { minutesText, percentText } from "@/services/text/wording";
import { slicesOf } from "@/services/wheel/slices";

export function TimePie({ stats: { time, minutes } }: { stats: Stats }) {
  const slices = slicesOf(time.parts.map((part) => ({ ...part, share: part.minutes / minutes })));
  return (
    <Card title={`Time by ${time.by}`}>
      <Inline wrap gap="lg" style={styles.whole}>
        <View style={styles.pie}>
          <Drawing box={WHEEL} line={4}>
            <Wedges slices={slices} radius={97} line={3} />
            <Circle r={97} />
          </Drawing>
        </View>
        <Stack gap="xs" style={styles.legend}>
          {slices.map((slice) => (
            <Inline key={slice.from}>
              <Dot color={slice.fill} />
              <Stack gap="none" grow>
                <Text variant="label">{slice.name}</Text>
                <Text
                  variant="caption"
                  tone="muted"
                >{`${minutesText(slice.minutes)} · ${percentText(slice.share)}`}</Text>
              </Stack>
            </Inline>
          ))}
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  whole: { justifyContent: "center" },
  pie: { width: 128, height: 128 },
  legend: { flexGrow: 1, flexBasis: 150 },
});
