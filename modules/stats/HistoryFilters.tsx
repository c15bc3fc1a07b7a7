import { useState } from "react";
import { Chip, ChipStrip } from "@/components/ui/Chip";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import type { FilterKind } from "./useStatsState";

const ANY: { id?: string; name: string } = { name: "Any" };

export function HistoryFilters({
  filters,
  onChoose,
}: {
  filters: FilterKind[];
  onChoose: (key: FilterKind["key"], id?: string) => void;
}) {
  const [open, setOpen] = useState<FilterKind>();
  return (
    <ChipStrip>
      {filters.map((filter) => (
        <Chip
          key={filter.key}
          label={filter.chosen?.name ?? filter.label}
          name={`${filter.label} filter: ${(filter.chosen ?? ANY).name}`}
          icon="chevron-down"
          chosen={!!filter.chosen}
          onPress={() => setOpen(filter)}
        />
      ))}
      {open && (
        <Sheet title={open.label} tall onClose={() => setOpen(undefined)}>
          <List
            data={[ANY, ...open.options]}
            renderItem={({ item: { id, name } }) => (
              <Row
                radio
                title={name}
                checked={id === open.chosen?.id}
                onPress={() => {
                  onChoose(open.key, id);
                  setOpen(undefined);
                }}
              />
            )}
          />
        </Sheet>
      )}
    </ChipStrip>
  );
}
