import { useEffect, useRef } from "react";
import { type ScrollViewInstance, View } from "react-native";
import { leftToRight } from "@/components/art/leftToRight";
import { RoundButton } from "@/components/ui/Button";
import { Chip, ChipStrip } from "@/components/ui/Chip";
import { Inline } from "@/components/ui/Stack";
import { useData } from "@/hooks/useData";
import { useGo } from "@/hooks/useGo";
import { inOrder } from "@/services/pools/order";
import { type ActivityOdds, onWheel } from "@/services/wheel/odds";

interface Props {
  chosenId?: string;
  byPool: ReadonlyMap<string, ActivityOdds[]>;
  onChoose: (poolId: string) => void;
}

/** How much of the previous chip stays in sight, to show that the strip goes on. */
const PEEK = 56;

export function PoolSelector({ chosenId, byPool, onChoose }: Props) {
  const { pools } = useData("pools");
  const go = useGo();
  const strip = useRef<ScrollViewInstance>(null);
  const offsets = useRef(new Map<string | undefined, number>());

  // A chip's place can arrive after the choice has changed.
  const wantedId = useRef(chosenId);

  function reveal(id?: string) {
    wantedId.current = id;
    strip.current?.scrollTo({ x: Math.max(0, (offsets.current.get(id) ?? 0) - PEEK), animated: false });
  }

  // The choice may have been made on a pool's page, or before a restart.
  useEffect(() => reveal(chosenId), [chosenId]);

  // Pools run left to right, as in their grid. Mirrored, phones and browsers count the offset from different ends.
  return (
    <View {...leftToRight}>
      <ChipStrip ref={strip} pinned={<RoundButton label="Edit pools" icon="grid" onPress={go.pools} />}>
        <Inline role="radiogroup" aria-label="Pool">
          {inOrder(pools).map(({ id, name }) => {
            const count = onWheel(byPool.get(id)).length;
            const chosen = id === chosenId;
            return (
              <Chip
                key={id}
                role="radio"
                label={name}
                name={`${name}, ${count} on the wheel`}
                count={count}
                chosen={chosen}
                onPress={() => onChoose(id)}
                onLayout={({ nativeEvent }) => {
                  offsets.current.set(id, nativeEvent.layout.x);
                  if (id === wantedId.current) reveal(id);
                }}
              />
            );
          })}
        </Inline>
      </ChipStrip>
    </View>
  );
}
