import { RoundButton, TextButton } from "@/components/ui/Button";
import { Field, KEEP_TYPING } from "@/components/ui/Field";
import { Glyph, type GlyphName } from "@/components/ui/Glyph";
import { LiveText } from "@/components/ui/LiveText";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { radius, space, stroke } from "@/constants/layout";
import { themedStyles } from "@/hooks/useTheme";
import type { QuickAddState } from "./useQuickAdd";

const GLYPHS = { length: "clock", once: "flag", tag: "tag" } as const;

function Detail({ icon, text }: { icon: GlyphName; text: string }) {
  return (
    <Inline gap="xs" style={useStyles().detail}>
      <Glyph name={icon} size={14} />
      <Text variant="caption">{text}</Text>
    </Inline>
  );
}

/** Type a line, see what was understood, press enter, type the next. */
export function QuickAdd({ state, autoFocus }: { state: QuickAddState; autoFocus: boolean }) {
  const styles = useStyles();
  return (
    <Stack gap="none" style={styles.card}>
      <Field
        bare
        flat
        keepsBreaks
        label="Quick add"
        placeholder="Type a name"
        autoFocus={autoFocus}
        value={state.text}
        error={state.error}
        onChangeText={state.type}
        onSubmitEditing={state.add}
        trailing={<RoundButton kind="main" label="Add to pool" icon="plus" onPress={state.add} />}
        {...KEEP_TYPING}
      />
      {state.isReadable && (
        <Inline wrap gap="xs" style={styles.below}>
          {state.understood.map(({ kind, text }) => (
            <Detail key={text} icon={GLYPHS[kind]} text={text} />
          ))}
          {state.understood.length === 0 && !state.isKept && <Detail icon="type" text={state.name} />}
          <TextButton
            label={state.isKept ? "Read details" : "Keep as typed"}
            style={styles.atEnd}
            onPress={state.toggleKept}
          />
        </Inline>
      )}
      {state.sharing && (
        <Stack gap="none" style={styles.below}>
          <LiveText variant="caption" tone="muted">
            {state.sharing}
          </LiveText>
          <TextButton label="Add a separate one" style={styles.atEnd} onPress={state.addSeparate} />
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  below: { paddingTop: space.xs, paddingStart: space.xs },
  detail: {
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  atEnd: { marginStart: "auto" },
}));
