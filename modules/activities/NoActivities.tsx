import { Button } from "@/components/ui/Button";
import { EmptyPanel } from "@/components/ui/EmptyPanel";
import { useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { ensurePool } from "@/services/pools/firstPool";
import { chosenPool } from "@/services/pools/order";

/** Leads to the quickest way in: a pool's page, where names are typed one after another. */
export function NoActivities() {
  const perform = usePerform();
  const go = useGo();

  function begin() {
    const pool = chosenPool(perform(ensurePool, undefined));
    if (pool) go.pool(pool.id);
  }

  return (
    <EmptyPanel title="No activities yet" message="List the things you keep meaning to do. Two make a wheel.">
      <Button kind="gold" label="Type in a few" icon="edit-3" onPress={begin} />
    </EmptyPanel>
  );
}
