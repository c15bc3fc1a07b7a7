import { useData } from "@/hooks/useData";
import { inOrder } from "@/services/pools/order";
import { namesText } from "@/services/text/wording";

/** "Work, Chores"; empty for none. */
export function usePoolNames(poolIds: readonly string[]): string {
  const { pools } = useData("pools");
  return namesText(inOrder(pools).filter(({ id }) => poolIds.includes(id)));
}
