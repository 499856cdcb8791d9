import { localDay } from "@daybook/core";
import {
  checkBackupSize,
  inspectBackup,
  makeBackup,
  restoreBackup,
  type BackupSummary,
  type MergeResult,
} from "@daybook/store/backup";
import { useState } from "react";
import { useFileJob, type FileJob } from "../../hooks/useFileJob";
import { useStore } from "../../hooks/useStore";
import { shareFile } from "../../platform/files";
import { pickFile, type PickedFile } from "../../platform/pick-file";
import { useRemembered } from "../../state/settings";

/** When this device last backed up the open account's books, or the guest's. */
export const useLastBackup = (): [madeAt: string | null, set: (madeAt: string) => void] =>
  useRemembered<string | null>(`backup.madeAt.${useStore().userId ?? "guest"}`, null);

export function useBackUp(): { job: FileJob; backUp: () => void } {
  const [store, job] = [useStore(), useFileJob()];
  const [, setMadeAt] = useLastBackup();
  const backUp = (): void =>
    job.run(async (report) => {
      await report(0);
      const now = new Date();
      const content = await store.read((db) => makeBackup(db, store.userId, now));
      await shareFile({
        name: `Daybook ${localDay(now)}.daybook`,
        mimeType: "application/octet-stream",
        content,
      });
      setMadeAt(now.toISOString());
    });
  return { job, backUp };
}

export interface Restoring {
  job: FileJob;
  /** A file that has been checked and awaits the user's word. */
  chosen: (PickedFile & BackupSummary) | null;
  result: MergeResult | null;
  pick: () => void;
  restore: () => void;
  cancel: () => void;
}

export function useRestore(): Restoring {
  const [store, job] = [useStore(), useFileJob()];
  const [chosen, setChosen] = useState<Restoring["chosen"]>(null);
  const [result, setResult] = useState<MergeResult | null>(null);
  return {
    job,
    chosen,
    result,
    pick: () =>
      job.run(async (report) => {
        const picked = await pickFile(checkBackupSize);
        if (!picked) return;
        setResult(null);
        await report(0);
        setChosen({ ...picked, ...(await inspectBackup(picked.bytes, report)) });
      }),
    restore: () =>
      job.run(async (report) => {
        await report(0);
        setResult(await store.write((writer) => restoreBackup(writer, chosen!.bytes, report)));
        setChosen(null);
      }),
    cancel: () => setChosen(null),
  };
}
