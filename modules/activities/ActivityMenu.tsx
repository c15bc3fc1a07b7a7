import { useState } from "react";
import { CompletionSheet } from "@/components/CompletionSheet";
import { Menu } from "@/components/ui/Menu";
import type { Activity } from "@/services/records/activity";
import { useActivityActions } from "./useActivityActions";

export function ActivityMenu({ activity, onClose }: { activity: Activity; onClose: () => void }) {
  const { done, ...others } = useActivityActions(activity);
  const [logging, setLogging] = useState(false);
  if (logging) return <CompletionSheet completion={{ activityId: activity.id }} onClose={onClose} />;
  const log = {
    label: "Log an earlier Done",
    icon: "rotate-ccw",
    staysOpen: true,
    onPress: () => setLogging(true),
  } as const;
  return <Menu title={activity.name} items={[done, log, ...Object.values(others)]} onClose={onClose} />;
}
