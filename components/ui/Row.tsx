import type { ReactNode } from "react";
import { type PressableProps, View } from "react-native";
import { paint } from "@/constants/colors";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { themedStyles, useLargeText } from "@/hooks/useTheme";
import { Glyph } from "./Glyph";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { TitleAndDetail } from "./TitleAndDetail";
import { Touch } from "./Touch";

interface Props extends Pick<PressableProps, "aria-expanded"> {
  title: string;
  detail?: string;
  ribbon?: string;
  /** Says at the end of the row what pressing it does. */
  onward?: string;
  leading?: ReactNode;
  /** Shown at the end, as part of what is pressed. */
  trailing?: ReactNode;
  /** What a screen reader says for it. */
  trailingText?: string;
  /** Controls of their own at the end. */
  actions?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox, or with `radio` a radio button. */
  checked?: boolean;
  radio?: boolean;
  /** Without an outline, for rows inside a card or a menu. */
  flat?: boolean;
  destructive?: boolean;
}

export function Row(props: Props) {
  const {
    title,
    detail,
    ribbon,
    trailingText,
    onward,
    leading,
    trailing,
    actions,
    onPress,
    checked,
    radio,
    flat,
    destructive,
    ...touch
  } = props;
  const styles = useStyles();
  const body = [styles.body, !flat && styles.inset, !!actions && styles.beforeActions];
  const content = (
    <>
      {leading}
      <Stack gap="none" grow>
        <TitleAndDetail
          title={title}
          detail={detail}
          ribbon={ribbon}
          tone={destructive ? "accent" : "text"}
        />
      </Stack>
      {trailing}
      {onward && <ChevronLink label={onward} />}
      {checked !== undefined && (
        <View style={[styles.box, radio && styles.round, checked && styles.ticked]}>
          {checked && <Glyph name="check" size={18} color={paint.cream} />}
        </View>
      )}
    </>
  );
  return (
    <View style={[styles.row, !flat && styles.outlined]}>
      {onPress ? (
        <Touch
          role={checked === undefined ? "button" : radio ? "radio" : "checkbox"}
          aria-label={[title, detail, ribbon, trailingText, onward].filter(Boolean).join(", ")}
          aria-checked={checked}
          onPress={onPress}
          style={({ pressed }) => [body, pressed && styles.pressed]}
          {...touch}
        >
          {content}
        </Touch>
      ) : (
        <View style={body}>{content}</View>
      )}
      {actions}
    </View>
  );
}

function ChevronLink({ label }: { label: string }) {
  if (useLargeText()) return <Glyph name="chevron-right" />;
  return <Text variant="label" tone="accent">{`${label} ›`}</Text>;
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  outlined: {
    borderRadius: radius.md,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH + 4,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  inset: { paddingHorizontal: space.md, paddingVertical: space.sm },
  beforeActions: { paddingEnd: 0 },
  pressed: { backgroundColor: colors.well },
  box: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.pill },
  ticked: { backgroundColor: paint.teal },
}));
