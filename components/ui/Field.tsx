import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputInstance, type TextInputProps } from "react-native";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useTypeStyle } from "@/hooks/useTypeStyle";
import { ErrorText } from "./ErrorText";
import { oneLineProps } from "./oneLine";
import { Inline, Stack } from "./Stack";
import { Text } from "./Text";

/** A small caption over a control. */
export function Labelled({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Stack gap="sm">
      <Text variant="eyebrow" tone="muted">
        {label}
      </Text>
      {children}
    </Stack>
  );
}

interface Props extends TextInputProps {
  label: string;
  /** Leaves the caption out where the placeholder and the place say enough. */
  bare?: boolean;
  error?: string;
  /** A control at the end of the line. */
  trailing?: ReactNode;
  /** A one-line field that hands on the line breaks of pasted text. */
  keepsBreaks?: boolean;
  /** Without an outline, inside a card that stands for one. */
  flat?: boolean;
  ref?: Ref<TextInputInstance>;
}

export function Field({ label, bare, error, trailing, keepsBreaks, flat, ...input }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { font, maxScale } = useTypeStyle("body");
  const { style: lineStyle, ...line }: TextInputProps = keepsBreaks ? oneLineProps(input) : {};
  const control = (
    <Stack gap="xs">
      <Inline>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={maxScale}
          style={[
            styles.input,
            { fontFamily: font.fontFamily, fontSize: font.fontSize },
            input.multiline && styles.tall,
            keepsBreaks && [styles.centred, lineStyle],
            flat && styles.flat,
            !!error && styles.invalid,
          ]}
          {...line}
          {...input}
        />
        {trailing}
      </Inline>
      <ErrorText message={error} />
    </Stack>
  );
  return bare ? control : <Labelled label={label}>{control}</Labelled>;
}

/** A field that keeps the keyboard open after Enter, for typing one entry after another. */
export const KEEP_TYPING = { submitBehavior: "submit", blurOnSubmit: false, returnKeyType: "done" } as const;

export function SearchField(props: Omit<Props, "bare">) {
  return <Field bare placeholder={props.label} autoCorrect={false} autoCapitalize="none" {...props} />;
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH + 4,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
  },
  centred: { paddingVertical: 11 },
  flat: { borderColor: "transparent", outlineStyle: "solid", outlineWidth: 0, paddingHorizontal: space.sm },
  tall: { height: 132, textAlignVertical: "top" },
  invalid: { borderColor: colors.accent },
}));
