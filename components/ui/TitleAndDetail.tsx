import { Ribbon } from "./Ribbon";
import { Inline } from "./Stack";
import { Text, type Tone } from "./Text";

/** The words of a row or a control: a title, and a quieter line below it. */
export function TitleAndDetail({
  title,
  detail,
  ribbon,
  tone,
}: {
  title: string;
  detail?: string;
  ribbon?: string;
  tone?: Tone;
}) {
  const caption = detail ? (
    <Text variant="caption" tone="muted">
      {detail}
    </Text>
  ) : null;
  return (
    <>
      <Text variant="strong" tone={tone}>
        {title}
      </Text>
      {ribbon ? (
        <Inline wrap gap="xs">
          {caption}
          <Ribbon text={ribbon} />
        </Inline>
      ) : (
        caption
      )}
    </>
  );
}
