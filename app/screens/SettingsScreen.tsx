import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { CalendarSetting } from "@/modules/calendar/CalendarSetting";
import { BackupCard } from "@/modules/settings/BackupCard";
import { DamagedDataCard } from "@/modules/settings/DamagedDataCard";
import { EraseDialog } from "@/modules/settings/EraseDialog";
import { SafetyCopiesCard } from "@/modules/settings/SafetyCopiesCard";
import { StreakCard } from "@/modules/settings/StreakCard";
import { changeSettings } from "@/services/records/data";

export function SettingsScreen() {
  const { exporter } = useApp();
  const { settings } = useData("settings");
  const perform = usePerform();
  const [erasing, setErasing] = useState(false);
  const toggle = (key: "soundOn" | "hapticsOn" | "analyticsOn") => ({
    value: settings[key],
    onChange: (value: boolean) => perform(changeSettings, { [key]: value }),
  });

  return (
    <Screen>
      <Header eyebrow="Backstage" title="Settings" />
      <BackupCard />
      <DamagedDataCard />
      <SafetyCopiesCard />
      <Card title="Calendar">
        {exporter ? (
          <CalendarSetting exporter={exporter} />
        ) : (
          <Text variant="caption" tone="muted">
            In a browser, the Week tab exports an .ics file that any calendar opens. On a phone you choose a
            calendar here.
          </Text>
        )}
      </Card>
      <StreakCard />
      <Card title="Sound and feel">
        <SwitchRow label="Sound" {...toggle("soundOn")} />
        <SwitchRow label="Haptics" {...toggle("hapticsOn")} />
      </Card>
      <Card title="Privacy">
        <SwitchRow
          label="Analytics"
          hint="Notes which features you use, in memory only. Nothing is sent."
          {...toggle("analyticsOn")}
        />
        <Button label="Delete all data" icon="trash-2" onPress={() => setErasing(true)} />
      </Card>
      {erasing && <EraseDialog onClose={() => setErasing(false)} />}
    </Screen>
  );
}
