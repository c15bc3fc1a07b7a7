import { type ReactElement, useState } from "react";
import { Glyph } from "@/components/ui/Glyph";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/layout";
import type { ActivityOdds } from "@/services/wheel/odds";
import { CROSSED_OFF, type OddsHeading, oddsSections } from "@/services/wheel/oddsSections";
import { OddsRow } from "./OddsRow";

interface Props {
  odds: readonly ActivityOdds[];
  header?: ReactElement;
  empty: ReactElement;
}

/** A pool's activities, newest first, each with its chance or the reason it is off the wheel. */
export function OddsList({ odds, header, empty }: Props) {
  const [openId, setOpenId] = useState<string>();
  const [showsCrossedOff, setShowsCrossedOff] = useState(false);

  function heading({ title, count }: OddsHeading) {
    const text = `${title} · ${count}`;
    return title === CROSSED_OFF ? (
      <Row
        flat
        title={text}
        aria-expanded={showsCrossedOff}
        trailing={<Glyph name={showsCrossedOff ? "chevron-up" : "chevron-down"} />}
        onPress={() => setShowsCrossedOff(!showsCrossedOff)}
      />
    ) : (
      <Text variant="eyebrow" tone="muted" level={2} style={{ paddingTop: space.xs }}>
        {text}
      </Text>
    );
  }

  return (
    <List
      data={oddsSections(odds, showsCrossedOff)}
      keyExtractor={(row) => ("title" in row ? row.title : row.activity.id)}
      getItemType={(row) => ("title" in row ? "heading" : "activity")}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderItem={({ item }) => {
        if ("title" in item) return heading(item);
        const isOpen = item.activity.id === openId;
        return (
          <OddsRow
            entry={item}
            isOpen={isOpen}
            onToggle={() => setOpenId(isOpen ? undefined : item.activity.id)}
          />
        );
      }}
    />
  );
}
