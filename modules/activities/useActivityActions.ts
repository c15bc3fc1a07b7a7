import { useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { useStartAndFinish } from "@/hooks/useStartAndFinish";
import { deleteActivity, restoreActivities, updateActivities } from "@/services/activities/editActivities";
import type { Activity } from "@/services/records/activity";

/** What can be done to one activity, by a swipe or from its menu. */
export function useActivityActions({ id, name, archived }: Activity) {
  const perform = usePerform();
  const { finish } = useStartAndFinish();
  const go = useGo();

  function toggleArchived() {
    if (archived) perform(restoreActivities, [id], `Brought back ${name}`);
    else perform(updateActivities, { ids: [id], edits: { archived: true } }, `Archived ${name}`);
  }

  return {
    done: { label: "Mark done", icon: "check", onPress: () => finish({ activityId: id }) },
    history: { label: "History", icon: "calendar", onPress: () => go.history(id) },
    edit: { label: "Edit", icon: "edit-2", onPress: () => go.editor({ activityId: id }) },
    archive: { label: archived ? "Bring back" : "Archive", icon: "archive", onPress: toggleArchived },
    remove: {
      label: "Delete",
      icon: "trash-2",
      destructive: true,
      onPress: () => void perform(deleteActivity, id, `Deleted ${name}`),
    },
  } as const;
}
