import { StyleSheet, View } from "react-native";
import { MiniWheel } from "@/components/art/MiniWheel";
import type { MenuItem } from "@/components/ui/Menu";
import { Raised } from "@/components/ui/Raised";
import { Text } from "@/components/ui/Text";
import { radius, space } from "@/constants/layout";
import { useGo } from "@/hooks/useGo";
import type { PoolSummary } from "@/services/pools/summary";
import type { Pool } from "@/services/records/activity";
import { PoolOptions } from "./PoolOptions";

const LONG_NAME = 24;

export function PoolTile({ pool, summary, moves }: { pool: Pool; summary: PoolSummary; moves: MenuItem[] }) {
  const go = useGo();
  const facts = [
    `${summary.canSpin} of ${summary.colors.length} can spin`,
    `${summary.doneCount} done this week`,
  ];
  return (
    <>
      <Raised
        aria-label={[pool.name, ...facts].join(", ")}
        corner={radius.card}
        style={styles.tile}
        faceStyle={styles.face}
        onPress={() => go.pool(pool.id)}
      >
        <View style={styles.wheel}>
          <MiniWheel colors={summary.colors} size={80} />
        </View>
        <Text variant={pool.name.length > LONG_NAME ? "label" : "subheading"}>{pool.name}</Text>
        {facts.map((fact) => (
          <Text key={fact} variant="caption" tone="muted">
            {fact}
          </Text>
        ))}
      </Raised>
      <View style={styles.options}>
        <PoolOptions pool={pool} moreItems={moves} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  face: { flexGrow: 1, padding: space.md },
  wheel: { alignSelf: "center", marginTop: space.xs, marginBottom: space.sm },
  options: { position: "absolute", top: 0, right: 0 },
});
