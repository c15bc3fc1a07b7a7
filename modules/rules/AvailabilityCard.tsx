import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { LiveText } from "@/components/ui/LiveText";
import { Text } from "@/components/ui/Text";
import { withWindows } from "@/services/planner/poolHours";
import { groupWindows } from "@/services/planner/windows";
import type { RuleSet, TimeWindow } from "@/services/records/ruleSet";
import { isSameValue } from "@/services/utils/equal";
import { WindowRow } from "./WindowRow";
import { WindowSheet } from "./WindowSheet";

interface Props {
  rules: RuleSet;
  onChange: (edits: Partial<RuleSet>) => void;
}

/** The windows, with the days that share their times and pools on one row. */
export function AvailabilityCard({ rules, onChange }: Props) {
  const [editedKey, setEditedKey] = useState<string>();
  const [lastEdit, setLastEdit] = useState<{ availability: TimeWindow[]; note?: string }>();
  const groups = groupWindows(rules.availability);

  function change(availability: TimeWindow[], note?: string) {
    setLastEdit({ availability, note });
    onChange(withWindows(rules, availability));
  }

  return (
    <Card title="Availability">
      {groups.size === 0 && (
        <Text tone="muted">When are you free? Auto-Week plans only inside these windows.</Text>
      )}
      {[...groups].map(([key, windows]) => (
        <WindowRow
          key={key}
          rules={rules}
          windows={windows}
          onEdit={() => setEditedKey(key)}
          onRemove={() => change(rules.availability.filter((window) => !windows.includes(window)))}
        />
      ))}
      {lastEdit?.note && isSameValue(lastEdit.availability, rules.availability) && (
        <LiveText variant="label" tone="success">
          {lastEdit.note}
        </LiveText>
      )}
      <Button kind="gold" label="Add window" icon="plus" onPress={() => setEditedKey("")} />
      {editedKey !== undefined && (
        <WindowSheet
          rules={rules}
          editing={groups.get(editedKey) ?? []}
          onSave={change}
          onClose={() => setEditedKey(undefined)}
        />
      )}
    </Card>
  );
}
