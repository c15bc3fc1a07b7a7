import { useState } from "react";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { SearchField } from "@/components/ui/Field";
import { List } from "@/components/ui/List";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { paint } from "@/constants/colors";
import { searchIcons } from "@/services/activities/appearance";

interface Props {
  current: { icon: string; color: string };
  onChoose: (icon: string) => void;
  onClose: () => void;
}

export function IconSheet({ current, onChoose, onClose }: Props) {
  const [query, setQuery] = useState("");
  return (
    <Sheet title="Icon" tall onClose={onClose}>
      <List
        data={searchIcons(query)}
        numColumns={5}
        keyExtractor={({ icon }) => icon}
        ListHeaderComponent={<SearchField label="Search icons" value={query} onChangeText={setQuery} />}
        ListEmptyComponent={<Text tone="muted">No icon matches that. Try another word.</Text>}
        renderItem={({ item: { icon, name } }) => (
          <Touch
            role="radio"
            aria-label={name}
            aria-checked={icon === current.icon}
            style={({ pressed }) => ({ alignSelf: "center", opacity: pressed ? 0.5 : 1 })}
            onPress={() => {
              onChoose(icon);
              onClose();
            }}
          >
            <ActivityBadge
              of={{ icon, color: icon === current.icon ? current.color : paint.sand }}
              size={52}
            />
          </Touch>
        )}
      />
    </Sheet>
  );
}
