import { Chip, ChipStrip } from "@/components/ui/Chip";
import { SearchField } from "@/components/ui/Field";
import { Stack } from "@/components/ui/Stack";
import type { ActivityListState } from "./useActivityList";

export function ActivityFilters({ state }: { state: ActivityListState }) {
  const { filter, narrow, unsortedCount, archivedCount } = state;
  const toggle = <K extends "poolId" | "tag">(key: K, value: (typeof filter)[K]) => ({
    role: "checkbox" as const,
    chosen: filter[key] === value,
    onPress: () => narrow({ [key]: filter[key] === value ? undefined : value }),
  });
  return (
    <Stack gap="sm">
      <SearchField
        label="Search activities"
        value={filter.query}
        onChangeText={(query) => narrow({ query })}
      />
      <ChipStrip>
        {unsortedCount > 0 && <Chip label="No pool" count={unsortedCount} {...toggle("poolId", null)} />}
        {state.pools.map(({ id, name }) => (
          <Chip key={id} label={name} {...toggle("poolId", id)} />
        ))}
      </ChipStrip>
      {state.tags.length + archivedCount > 0 && (
        <ChipStrip>
          {archivedCount > 0 && (
            <Chip
              role="checkbox"
              label="Archived"
              icon="archive"
              count={archivedCount}
              chosen={filter.archived}
              onPress={() => narrow({ archived: !filter.archived })}
            />
          )}
          {state.tags.map((tag) => (
            <Chip key={tag} label={`#${tag}`} {...toggle("tag", tag)} />
          ))}
        </ChipStrip>
      )}
    </Stack>
  );
}
