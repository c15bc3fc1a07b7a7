import { useState } from "react";
import { Button, TextButton } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { List } from "@/components/ui/List";
import { Sheet } from "@/components/ui/Sheet";
import { Inline, Stack } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { TitleAndDetail } from "@/components/ui/TitleAndDetail";
import { space } from "@/constants/layout";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { useLargeText } from "@/hooks/useTheme";
import { addNamesToPool } from "@/services/pools/addNames";
import { readPastedList } from "@/services/pools/pastedList";
import { NO_CHOICES, type PreviewLine, previewPaste, takeOffer } from "@/services/pools/pastePreview";
import { countedActivities } from "@/services/text/wording";
import { useReadingContext } from "./useReadingContext";

function Line({ line: { name, detail, offer }, onOffer }: { line: PreviewLine; onOffer: () => void }) {
  const flexBasis = useLargeText() ? "100%" : "50%";
  return (
    <Inline wrap gap="none">
      <Stack gap="none" style={{ flexGrow: 1, flexBasis }}>
        <TitleAndDetail title={name} detail={detail} />
      </Stack>
      {offer && <TextButton label={offer.label} aria-label={`${offer.label}: ${name}`} onPress={onOffer} />}
    </Inline>
  );
}

export function PasteSheet({
  poolId,
  pasted = "",
  onClose,
}: {
  poolId: string;
  pasted?: string;
  onClose: () => void;
}) {
  const { activities } = useData("activities");
  const context = useReadingContext();
  const perform = usePerform();
  const [text, setText] = useState(pasted);
  const [choices, setChoices] = useState(NO_CHOICES);
  const { lines, error } = readPastedList(text, context);
  const { names, count, rows } = previewPaste(lines, choices, { activities, poolId, today: context.today });

  function add() {
    perform(addNamesToPool, { poolId, names }, `Added ${countedActivities(count)}`);
    onClose();
  }

  return (
    <Sheet
      tall
      title="Paste a list"
      edited={text.trim() !== ""}
      onClose={onClose}
      footer={
        <Button kind="main" label={`Add ${countedActivities(count)}`} disabled={count === 0} onPress={add} />
      }
    >
      <List
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={(row) => ("heading" in row ? "heading" : "line")}
        ListHeaderComponent={
          <Stack gap="sm">
            <Field
              label="One activity a line"
              placeholder="From a notes app or a spreadsheet. A line can end in “10 min”, “due Friday” or a #tag."
              multiline
              autoFocus={!pasted}
              value={text}
              error={error}
              onChangeText={setText}
            />
            {rows.length > 0 && (
              <SwitchRow
                label="Make them all one-offs"
                hint="Done crosses each off"
                value={choices.allOnce}
                onChange={(allOnce) => setChoices({ ...choices, allOnce })}
              />
            )}
          </Stack>
        }
        renderItem={({ item }) =>
          "heading" in item ? (
            <Text
              variant="eyebrow"
              tone={item.isAdded ? "success" : "muted"}
              style={{ paddingTop: space.sm }}
            >
              {item.heading}
            </Text>
          ) : (
            <Line line={item} onOffer={() => setChoices(takeOffer(choices, item))} />
          )
        }
      />
    </Sheet>
  );
}
