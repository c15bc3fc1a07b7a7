import { Text, type Tone } from "./Text";

/** The words of a row or a control: a title, and a quieter line below it. */
export function TitleAndDetail({ title, detail, tone }: { title: string; detail?: string; tone?: Tone }) {
  return (
    <>
      <Text variant="strong" tone={tone}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </>
  );
}
