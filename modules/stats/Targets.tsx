import { useState } from "react";
import { View } from "react-native";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { TextButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Glyph } from "@/components/ui/Glyph";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { radius, space, TOUCH } from "@/constants/layout";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useData } from "@/hooks/useData";
import { useGo } from "@/hooks/useGo";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { type Target, targetsOf } from "@/services/history/targets";
import { type Day, formatDay } from "@/services/time/days";

const AT_FIRST = 6;

function TargetRow({ activity, count, minimum, days }: Target) {
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useCountingDay();
  const go = useGo();
  const progress = `${count} of ${minimum}`;
  const doneOn = days.flatMap(({ day, isDone }) => (isDone ? formatDay(day, "dddd") : []));
  return (
    <Touch
      aria-label={[activity.name, progress, ...doneOn].join(", ")}
      onPress={() => go.history(activity.id)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Inline style={styles.name}>
        <ActivityBadge of={activity} size={30} />
        <Text variant="strong">{activity.name}</Text>
      </Inline>
      <Inline gap="none" style={styles.week}>
        {days.map(({ day, isDone, isRest }) => (
          <View
            key={day}
            style={[
              styles.day,
              isRest && styles.rest,
              day === today && styles.today,
              isDone && [styles.done, { backgroundColor: activity.color }],
            ]}
          >
            {isRest && !isDone && <Glyph name="moon" size={9} color={colors.muted} />}
          </View>
        ))}
        <Text variant="label" tone={count >= minimum ? "success" : "text"} style={styles.progress}>
          {progress}
        </Text>
      </Inline>
    </Touch>
  );
}

/** A row for each required activity, with its seven days. */
export function Targets({ week, title }: { week: Day; title: string }) {
  const styles = useStyles();
  const targets = targetsOf(useData("activities", "completions", "settings"), week);
  const [shownCount, setShownCount] = useState(AT_FIRST);
  if (targets.length === 0) return null;
  return (
    <Card title={title} style={styles.card}>
      {targets.slice(0, shownCount).map((target) => (
        <TargetRow key={target.activity.id} {...target} />
      ))}
      {targets.length > shownCount && (
        <TextButton label={`Show all ${targets.length}`} onPress={() => setShownCount(Infinity)} />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0, padding: space.md },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: space.xs,
    minHeight: TOUCH,
    paddingVertical: space.xs,
  },
  pressed: { opacity: 0.6 },
  name: { flexGrow: 1, flexShrink: 1 },
  week: { gap: 3, marginStart: "auto" },
  day: {
    width: 15,
    height: 15,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.hairline,
  },
  rest: { borderColor: colors.well, backgroundColor: colors.well },
  today: { borderStyle: "dashed", borderColor: colors.outline },
  done: { borderStyle: "solid", borderColor: colors.outline },
  progress: { minWidth: 44, textAlign: "right" },
}));
