import { createContext, type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";
import { leftToRight } from "@/components/art/leftToRight";
import { List } from "@/components/ui/List";
import { type CellProps, ListCell } from "@/components/ui/ListCell";
import type { MenuItem } from "@/components/ui/Menu";
import { space } from "@/constants/layout";
import { usePerform } from "@/hooks/usePerform";
import { useLargeText } from "@/hooks/useTheme";
import { movePool } from "@/services/pools/order";
import type { Pool } from "@/services/records/activity";
import { DraggableTile } from "./DraggableTile";
import { NewPoolTile } from "./NewPoolTile";
import { PoolTile } from "./PoolTile";
import { usePoolSummaries } from "./usePoolSummaries";
import { useTileDrag } from "./useTileDrag";

const MOVES = [
  { label: "Move earlier", icon: "arrow-up", by: -1 },
  { label: "Move later", icon: "arrow-down", by: 1 },
] as const;

const inRows = <T,>(tiles: readonly T[], columns: number) =>
  Array.from({ length: Math.ceil(tiles.length / columns) }, (_, row) =>
    tiles.slice(row * columns, (row + 1) * columns),
  );

const HeldRowContext = createContext(-1);

/** The row of the tile that is being dragged lies over the other rows. */
function RowCell({ style, ...rest }: CellProps) {
  const isHeld = use(HeldRowContext) === rest.index;
  return <ListCell {...rest} style={[style, { zIndex: isHeld ? 1 : 0 }]} />;
}

interface Props {
  header: ReactElement;
  /** All of them, in their order. */
  pools: readonly Pool[];
  /** Those that a search leaves. */
  shown: readonly Pool[];
  onNew: () => void;
}

/** A list of rows of tiles, which ends in a dashed tile for a new pool. */
export function PoolGrid({ header, pools, shown, onNew }: Props) {
  const perform = usePerform();
  const summaryOf = usePoolSummaries();
  const columns = useLargeText() ? 1 : 2;
  const drag = useTileDrag(pools, columns);
  const rows = inRows([...shown, "new" as const], columns);
  const heldRow = rows.findIndex((row) =>
    row.some((tile) => tile !== "new" && tile.id === drag.held?.poolId),
  );
  const hasGrip = pools.length > 1 && shown.length === pools.length;
  const cell = [styles.cell, { width: `${100 / columns}%` as const }];

  const movesOf = (pool: Pool): MenuItem[] =>
    MOVES.flatMap(({ by, ...item }) => {
      const to = pools.indexOf(pool) + by;
      return pools[to]
        ? { ...item, onPress: () => perform(movePool, { poolId: pool.id, to }, `Moved ${pool.name}`) }
        : [];
    });

  const drawTile = (tile: Pool | "new") =>
    tile === "new" ? (
      <View key={tile} style={cell}>
        <NewPoolTile onPress={onNew} />
      </View>
    ) : (
      <DraggableTile key={tile.id} pool={tile} drag={drag} hasGrip={hasGrip} style={cell}>
        <PoolTile pool={tile} summary={summaryOf(tile.id)} moves={movesOf(tile)} />
      </DraggableTile>
    );

  return (
    <HeldRowContext value={heldRow}>
      <List
        data={rows}
        CellRendererComponent={RowCell}
        ItemSeparatorComponent={null}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item }) => (
          <View {...leftToRight} style={[styles.row, leftToRight.style]}>
            {item.map(drawTile)}
          </View>
        )}
      />
    </HeldRowContext>
  );
}

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  header: { paddingBottom: HALF_GAP },
  row: { flexDirection: "row", marginHorizontal: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
