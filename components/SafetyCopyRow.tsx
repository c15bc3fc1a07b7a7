import { Row } from "@/components/ui/Row";
import type { DatedCopy } from "@/hooks/useKeptFiles";

export function SafetyCopyRow({ copy, onPress }: { copy: DatedCopy; onPress: () => void }) {
  return <Row title={copy.date} detail={copy.occasion} onward="Restore" onPress={onPress} />;
}
