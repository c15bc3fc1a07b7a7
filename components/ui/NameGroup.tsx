import { namesText } from "@/services/text/wording";
import { Stack } from "./Stack";
import { Text, type Tone } from "./Text";

/** "2 added", over their names. Nothing shows for none. */
export function NameGroup({
  records,
  state,
  tone,
}: {
  records: readonly { name: string }[];
  state: string;
  tone: Tone;
}) {
  if (records.length === 0) return null;
  return (
    <Stack gap="none">
      <Text variant="label" tone={tone}>{`${records.length} ${state}`}</Text>
      <Text variant="caption">{namesText(records)}</Text>
    </Stack>
  );
}
