import { useState } from "react";
import { useApp } from "@/hooks/useApp";
import type { Backup } from "@/services/backup/format";
import { importBackup } from "@/services/backup/importBackup";
import { readBackup } from "@/services/backup/readBackup";
import type { Change } from "@/services/records/data";
import { causeOf } from "@/services/text/wording";
import { yieldToUi } from "@/services/utils/yieldToUi";

/** An import, from picking its file to Replace or Merge. */
export function useImport() {
  const services = useApp();
  const [stage, setStage] = useState<{ progress?: number; backup?: Backup; refusal?: string }>({});
  const showingRefusal = (work: Promise<void>) =>
    void work.catch((error) => setStage({ refusal: causeOf(error) }));

  async function read() {
    const file = await services.files.pick();
    if (!file) return;
    setStage({ progress: 0 });
    setStage({ backup: await readBackup(file, services.clock.now(), (progress) => setStage({ progress })) });
  }

  async function write(change: Change<Backup>, backup: Backup) {
    setStage({ progress: 1 });
    await yieldToUi();
    await importBackup(services, change, backup);
    setStage({});
  }

  return {
    ...stage,
    pick: () => showingRefusal(read()),
    confirm: (change: Change<Backup>, backup: Backup) => showingRefusal(write(change, backup)),
    cancel: () => setStage({}),
  };
}
