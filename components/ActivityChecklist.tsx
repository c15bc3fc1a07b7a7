import { useState } from "react";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { TextButton } from "@/components/ui/Button";
import { SearchField } from "@/components/ui/Field";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { searchActivities } from "@/services/activities/listing";
import type { Activity } from "@/services/records/activity";
import { toggled } from "@/services/utils/lists";

interface Props {
  activities: readonly Activity[];
  chosenIds: readonly string[];
  onChange: (chosenIds: string[]) => void;
}

/** A searchable list for choosing many activities. It fills a tall sheet. */
export function ActivityChecklist({ activities, chosenIds, onChange }: Props) {
  const [query, setQuery] = useState("");
  const shown = searchActivities(activities, query);
  const shownIds = new Set(shown.map(({ id }) => id));
  const hiddenIds = chosenIds.filter((id) => !shownIds.has(id));
  const hasAll = shown.length > 0 && chosenIds.length - hiddenIds.length === shown.length;
  return (
    <List
      data={shown}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <SearchField
          label="Search"
          value={query}
          onChangeText={setQuery}
          trailing={
            <TextButton
              label={hasAll ? "None" : "All"}
              onPress={() => onChange(hasAll ? hiddenIds : [...hiddenIds, ...shownIds])}
            />
          }
        />
      }
      ListEmptyComponent={
        <Text tone="muted">{query ? "Nothing matches that." : "There are none to choose from."}</Text>
      }
      renderItem={({ item }) => (
        <Row
          title={item.name}
          leading={<ActivityBadge of={item} size={34} />}
          checked={chosenIds.includes(item.id)}
          onPress={() => onChange(toggled(chosenIds, item.id))}
        />
      )}
    />
  );
}
