import { useState } from "react";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { SearchField } from "@/components/ui/Field";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { searchActivities } from "@/services/activities/listing";
import type { Activity } from "@/services/records/activity";

interface Props {
  title: string;
  activities: readonly Activity[];
  detailOf?: (activity: Activity) => string | undefined;
  onPick: (activity: Activity) => void;
  onClose: () => void;
}

/** A searchable sheet for choosing one activity. */
export function ActivityPicker({ title, activities, detailOf, onPick, onClose }: Props) {
  const [query, setQuery] = useState("");
  return (
    <Sheet title={title} tall onClose={onClose}>
      <List
        data={searchActivities(activities, query)}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<SearchField label="Search" value={query} onChangeText={setQuery} />}
        ListEmptyComponent={<Text tone="muted">No activity matches.</Text>}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            detail={detailOf?.(item)}
            leading={<ActivityBadge of={item} size={34} />}
            onPress={() => onPick(item)}
          />
        )}
      />
    </Sheet>
  );
}
