import { View } from "react-native";
import { leftToRight } from "@/components/art/leftToRight";
import { Glyph } from "@/components/ui/Glyph";
import type { MenuItem } from "@/components/ui/Menu";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { radius, space, stroke } from "@/constants/layout";
import { usePerform } from "@/hooks/usePerform";
import { themedStyles, useLargeText, useTheme } from "@/hooks/useTheme";
import { movePool } from "@/services/pools/order";
import type { Pool } from "@/services/records/activity";
import { searchKey } from "@/services/text/matching";
import { DraggableTile } from "./DraggableTile";
import { PoolTile } from "./PoolTile";
import { usePoolSummaries } from "./usePoolSummaries";
import { useTileDrag } from "./useTileDrag";

const MOVES = [
  { label: "Move earlier", icon: "arrow-up", by: -1 },
  { label: "Move later", icon: "arrow-down", by: 1 },
] as const;

/** `pools` are in their order. The grid ends in a dashed tile for a new one. */
export function PoolGrid({
  pools,
  query,
  onNew,
}: {
  pools: readonly Pool[];
  query: string;
  onNew: () => void;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const perform = usePerform();
  const summaryOf = usePoolSummaries();
  const columns = useLargeText() ? 1 : 2;
  const drag = useTileDrag(pools, columns);
  const shown = pools.filter(({ name }) => searchKey(name).includes(searchKey(query)));
  const cell = [styles.cell, { width: `${100 / columns}%` as const }];

  const movesOf = (pool: Pool): MenuItem[] =>
    MOVES.flatMap(({ by, ...item }) => {
      const to = pools.indexOf(pool) + by;
      return pools[to]
        ? { ...item, onPress: () => perform(movePool, { poolId: pool.id, to }, `Moved ${pool.name}`) }
        : [];
    });

  return (
    <View {...leftToRight} style={[styles.grid, leftToRight.style]}>
      {shown.length === 0 && pools.length > 0 && (
        <Text tone="muted" style={styles.note}>
          No pool matches that.
        </Text>
      )}
      {shown.map((pool) => (
        <DraggableTile
          key={pool.id}
          pool={pool}
          drag={drag}
          hasGrip={pools.length > 1 && shown.length === pools.length}
          style={cell}
        >
          <PoolTile pool={pool} summary={summaryOf(pool.id)} moves={movesOf(pool)} />
        </DraggableTile>
      ))}
      <View style={cell}>
        <Touch
          aria-label="New pool"
          onPress={onNew}
          style={({ pressed }) => [styles.fresh, pressed && styles.pressed]}
        >
          <Glyph name="plus" size={28} color={colors.accent} />
          <Text variant="subheading">New pool</Text>
        </Touch>
      </View>
    </View>
  );
}

const HALF_GAP = space.md / 2;

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  note: { width: "100%", padding: HALF_GAP },
  fresh: {
    flexGrow: 1,
    minHeight: 128,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: stroke.regular,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
  pressed: { backgroundColor: colors.well },
}));
