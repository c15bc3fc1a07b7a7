import { ActivityPicker } from "@/components/ActivityPicker";
import { useApp } from "@/hooks/useApp";
import { useBlockText } from "@/hooks/useBlockText";
import { activityMinutes } from "@/services/activities/length";
import { choicesAt } from "@/services/planner/placeBlock";
import type { Activity } from "@/services/records/activity";
import { currentBlockMinutes } from "@/services/records/data";
import { minutesText } from "@/services/text/wording";
import { useBlockEdits } from "./useBlockEdits";
import type { WeekState } from "./useWeekState";

interface Props {
  state: WeekState;
  from: number;
  /** The block that gets the activity. Without one, a block is added. */
  blockId?: string;
  onClose: () => void;
}

export function ChooseSheet({ state, from, blockId, onClose }: Props) {
  const { notices } = useApp();
  const { startOf } = useBlockText();
  const edits = useBlockEdits(state);
  const { data, now, busy, isPreview } = state;
  const place = { from, blockId, inPreview: isPreview };
  const choices = choicesAt(data, place, { now, busy });

  function detailOf(activity: Activity) {
    const { refusal, brokenRule } = choices.get(activity) ?? {};
    const length = minutesText(activityMinutes(activity, currentBlockMinutes(data)));
    return [length, refusal ?? brokenRule].filter(Boolean).join(" · ");
  }

  async function pick(activity: Activity) {
    const refusal = await edits.choose(activity, place);
    if (refusal) notices.show({ text: refusal });
    else onClose();
  }

  return (
    <ActivityPicker
      title={`${blockId ? "Choose for" : "Add at"} ${startOf(place)}`}
      activities={[...choices.keys()]}
      detailOf={detailOf}
      onPick={pick}
      onClose={onClose}
    />
  );
}
