import { Warning } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useApp } from "@/hooks/useApp";

/** `reason` says what the app needs the calendar for. */
export function AccessRefused({ reason, kind }: { reason: string; kind?: "main" }) {
  const { calendar, notices } = useApp();
  const openSettings = () =>
    notices.attempt("The settings could not be opened", async () => calendar?.openSettings());
  return (
    <>
      <Warning title="Calendar access is off" />
      <Text>{`${reason} Allow full calendar access in the settings, then come back.`}</Text>
      <Button kind={kind} label="Open settings" onPress={openSettings} />
    </>
  );
}
