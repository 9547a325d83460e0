import { useState } from "react";

import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import { Failure, messageOf } from "../model/failure";
import { TEMPORARY_FOLDER } from "../services/files";
import { backupWork } from "./backupWork";
import { type Archive, openArchive } from "./openArchive";

const IMPORTED = `${TEMPORARY_FOLDER}/imported.zip`;

type Restoring = {
  /** The backup last opened, and whether the user is being asked about it. */
  offer: { archive: Archive | null; open: boolean };
  problem: string | null;
  busy: boolean;
  /** Opens a stored copy, or with null a file that the user picks. */
  choose(copyId: string | null): void;
  answer(accepted: boolean): void;
};

export function useRestoring(): Restoring {
  const runtime = useRuntime();
  const { files, backupStore, sharing, toasts } = runtime;
  const [offer, setOffer] = useState<Restoring["offer"]>({ archive: null, open: false });
  const [problem, setProblem] = useState<string | null>(null);

  function refuse(error: unknown): void {
    setProblem(messageOf(error));
    files.remove(IMPORTED).catch(() => {});
  }

  const choose = useAction(async (copyId: string | null) => {
    setProblem(null);
    if (!copyId && (await sharing.pick(IMPORTED)) === "cancelled") return;
    const path = copyId ? await backupStore.get(copyId) : IMPORTED;
    if (!path) throw new Failure("missing", "That copy is no longer on this device.");
    setOffer({ archive: await openArchive(files, path), open: true });
  }, refuse);

  const answer = useAction(async (accepted: boolean) => {
    setOffer({ ...offer, open: false });
    if (accepted && offer.archive) {
      await backupWork(runtime).restore(offer.archive);
      toasts.show("Library restored");
    }
    await files.remove(IMPORTED).catch(() => {});
  }, refuse);

  return {
    offer,
    problem,
    busy: choose.busy || answer.busy,
    choose: choose.run,
    answer: answer.run,
  };
}
