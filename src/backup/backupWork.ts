import { createStore } from "zustand/vanilla";

import { sendPendingRecords } from "../account/pendingRecords";
import { findClipByImage } from "../db/repositories/clips";
import { formatInstant } from "../model/day";
import { messageOf } from "../model/failure";
import { takingTurns } from "../model/turns";
import { countOf } from "../model/wording";
import { perRuntime } from "../runtime/perRuntime";
import { TEMPORARY_FOLDER } from "../services/files";
import { backUp, isBackupDue } from "./copies";
import type { Archive } from "./openArchive";
import { restoreArchive } from "./restore";
import type { OnProgress } from "./writeArchive";

type Label = "Backing up" | "Restoring";
type WorkState = {
  activity: { label: Label; percent: number } | null;
  failure: string | null;
  /** What the last backup had to leave out. */
  omission: string | null;
};

/** Backups and restores, one at a time, with their progress and failure for any screen to show. */
export const backupWork = perRuntime((runtime) => {
  const { db, files, backupStore, sharing, toasts, clock } = runtime;
  const state = createStore<WorkState>(() => ({ activity: null, failure: null, omission: null }));
  const inTurn = takingTurns();

  function perform<Result>(
    label: Label,
    work: (onProgress: OnProgress) => Promise<Result>,
  ): Promise<Result> {
    function show(fraction: number): void {
      const percent = Math.floor(100 * fraction);
      if (percent !== state.getState().activity?.percent)
        state.setState({ activity: { label, percent } });
    }
    show(0);
    return work(show).finally(() => state.setState({ activity: null }));
  }

  async function describeOmission(lostImages: string[]): Promise<string | null> {
    const clip = lostImages[0] && (await findClipByImage(db, lostImages[0]));
    return clip
      ? `Backed up without ${countOf(lostImages.length, "image")} that this device has lost. See the clip of ${clip.arxivId}, page ${clip.pageNumber}.`
      : null;
  }

  async function tryBackUp(): Promise<string | null> {
    try {
      const copy = await perform("Backing up", (onProgress) => backUp(runtime, onProgress));
      const omission = await describeOmission(copy?.lostImages ?? []);
      state.setState({ failure: null, omission });
      if (omission) toasts.showError(omission);
      if (!copy) toasts.show("There is nothing to back up yet");
      void sendPendingRecords(runtime);
      return copy?.id ?? null;
    } catch (error) {
      state.setState({ failure: messageOf(error) });
      toasts.showError("Backup failed", { label: "Retry", run: backUpNow });
      return null;
    }
  }

  async function backUpNow(): Promise<void> {
    if ((await inTurn(tryBackUp)) && !state.getState().omission) toasts.show("Backed up");
  }

  /** The copy is made afresh, so that it holds the library as it is now. */
  async function saveCopy(): Promise<void> {
    const id = await tryBackUp();
    const stored = id && (await backupStore.get(id));
    if (!stored) return;
    const named = `${TEMPORARY_FOLDER}/Daysheaf-backup-${formatInstant(clock.now(), "yyyy-MM-dd-HHmmss")}.zip`;
    try {
      await files.copy(stored, named);
      if ((await sharing.save(named, "application/zip")) === "done") toasts.show("Copy saved");
    } finally {
      await files.remove(named);
    }
  }

  return {
    state,
    backUpNow,
    backUpIfDue: () => inTurn(async () => (await isBackupDue(runtime)) && tryBackUp()),
    saveCopy: () => inTurn(saveCopy),
    restore: (archive: Archive) =>
      inTurn(() =>
        perform("Restoring", (onProgress) => restoreArchive(runtime, archive, onProgress)),
      ),
  };
});
