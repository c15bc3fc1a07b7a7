import { LiveText } from "@/components/ui/LiveText";
import { Stack } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useData } from "@/hooks/useData";
import { activityMinutes } from "@/services/activities/length";
import { type Resize, resizedDuration } from "@/services/planner/rules";
import { minutesText, namesText } from "@/services/text/wording";

interface Props {
  resize: Resize;
  /** The cap at the new block size. */
  capBlocks: number;
  keepMinutes: boolean;
  onChange: (keepMinutes: boolean) => void;
}

/** Says what a new block size does to lengths and the cap, and offers to keep their minutes. */
export function ResizeNotice({ resize, capBlocks, keepMinutes, onChange }: Props) {
  const { activities } = useData("activities");
  const { from, to } = resize;
  if (from === to) return null;

  const changing = activities.flatMap((activity) => {
    const [was, becomes] = [
      activityMinutes(activity, from),
      activityMinutes({ ...activity, durationBlocks: resizedDuration(activity, resize) }, to),
    ];
    return was === becomes ? [] : { name: `${activity.name} (${was} → ${becomes} min)` };
  });
  const kept =
    changing.length > 0 ? `Lengths stay the same, except: ${namesText(changing)}.` : "Lengths stay the same.";
  const lengths = keepMinutes ? kept : `Every activity becomes ${to < from ? "half" : "twice"} as long.`;
  const cap =
    capBlocks > 0 ? `The daily cap will be ${minutesText(capBlocks * to)}.` : "There is no daily cap.";
  return (
    <Stack gap="xs">
      <SwitchRow
        label="Keep their minutes"
        hint={`Activities go from ${from}- to ${to}-minute blocks`}
        value={keepMinutes}
        onChange={onChange}
      />
      <LiveText variant="caption">{`${lengths} ${cap}`}</LiveText>
    </Stack>
  );
}
