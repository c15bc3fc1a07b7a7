import { useState } from "react";
import { OddsList } from "@/components/OddsList";
import { Glyph } from "@/components/ui/Glyph";
import { Row } from "@/components/ui/Row";
import { Segmented } from "@/components/ui/Segmented";
import { Sheet } from "@/components/ui/Sheet";
import { Stack } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { changeDevice, changeSettings } from "@/services/records/data";
import type { ActivityOdds } from "@/services/wheel/odds";

const WEIGHTINGS = [
  { value: "equal", label: "Equal" },
  { value: "weighted", label: "By weight" },
] as const;

export function CustomizeSheet({ odds, onClose }: { odds: readonly ActivityOdds[]; onClose: () => void }) {
  const { settings, device } = useData("settings", "device");
  const perform = usePerform();
  const [showingOdds, setShowingOdds] = useState(false);

  return (
    <Sheet title="Customize wheel" seeThrough onClose={onClose}>
      <Stack gap="xs">
        <Segmented
          label="Segment weighting"
          options={WEIGHTINGS}
          value={settings.wheelWeighting}
          onChange={(wheelWeighting) => perform(changeSettings, { wheelWeighting })}
        />
        <SwitchRow
          label="Exclude activities done today"
          value={settings.excludeDoneToday}
          onChange={(excludeDoneToday) => perform(changeSettings, { excludeDoneToday })}
        />
        <SwitchRow
          label="Respin leaves out what I just turned down"
          value={!!device.respinSkipsDeclined}
          onChange={(respinSkipsDeclined) => perform(changeDevice, { respinSkipsDeclined })}
        />
        <SwitchRow
          label="Sound"
          value={settings.soundOn}
          onChange={(soundOn) => perform(changeSettings, { soundOn })}
        />
      </Stack>
      <Row title="Odds" trailing={<Glyph name="chevron-right" />} onPress={() => setShowingOdds(true)} />
      {showingOdds && (
        <Sheet title="Odds" tall onClose={() => setShowingOdds(false)}>
          <OddsList odds={odds} empty={<Text tone="muted">This pool has no activities yet.</Text>} />
        </Sheet>
      )}
    </Sheet>
  );
}
