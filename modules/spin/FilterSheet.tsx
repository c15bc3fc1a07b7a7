import { useState } from "react";
import { MinutesField } from "@/components/MinutesField";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Labelled } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useSelected } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import type { Activity } from "@/services/records/activity";
import { currentBlockMinutes } from "@/services/records/data";
import type { WheelFilter } from "@/services/records/device";
import { minutesText } from "@/services/text/wording";
import { readMinutes } from "@/services/time/minutes";
import { setFilterMinutes, shortestBeyond, tagsOf, toggleFilterTag } from "@/services/wheel/filter";

interface Props {
  filter: WheelFilter;
  /** Those of the chosen pool. */
  activities: readonly Activity[];
  onClose: () => void;
}

const QUICK_MINUTES = [undefined, 15, 30, 45, 60, 90];

/** The time I have, and the pool's tags. */
export function FilterSheet({ filter, activities, onClose }: Props) {
  const perform = usePerform();
  const blockMinutes = useSelected(currentBlockMinutes);
  // Typed minutes apply on closing, or the wheel would empty at the "1" of "120".
  const [typed, setTyped] = useState<string>();
  const text = typed ?? String(filter.minutes ?? "");
  const { minutes, error } = text.trim() ? readMinutes(text) : {};
  const shortest = shortestBeyond(minutes ?? Infinity, activities, blockMinutes);
  const tags = tagsOf(activities);

  function choose(quick?: number) {
    setTyped(undefined);
    perform(setFilterMinutes, quick);
  }

  function close() {
    if (!error && minutes !== filter.minutes) perform(setFilterMinutes, minutes);
    onClose();
  }

  return (
    <Sheet
      title="What fits now?"
      seeThrough
      edited={!!error}
      onClose={close}
      footer={<Button kind="main" label="Show the wheel" disabled={!!error} onPress={close} />}
    >
      <Labelled label="Time I have">
        <Inline wrap role="radiogroup" aria-label="Time I have">
          {QUICK_MINUTES.map((quick) => (
            <Chip
              key={quick ?? "any"}
              role="radio"
              label={quick ? `${quick} min` : "Any"}
              chosen={!error && quick === minutes}
              onPress={() => choose(quick)}
            />
          ))}
        </Inline>
        <MinutesField
          bare
          label="Minutes I have"
          placeholder="Any number"
          trailing={<Text tone="muted">minutes</Text>}
          value={text}
          error={error}
          onChangeText={setTyped}
          onSubmitEditing={error ? undefined : close}
        />
        {shortest !== undefined && (
          <Text variant="caption" tone="muted">
            The shortest in this pool takes {minutesText(shortest)}. Edit an activity to change its length.
          </Text>
        )}
      </Labelled>
      {tags.length > 0 && (
        <Labelled label="Any of these tags">
          <Inline wrap>
            {tags.map((tag) => (
              <Chip
                key={tag}
                role="checkbox"
                label={tag}
                chosen={filter.tags.includes(tag)}
                onPress={() => perform(toggleFilterTag, tag)}
              />
            ))}
          </Inline>
        </Labelled>
      )}
    </Sheet>
  );
}
