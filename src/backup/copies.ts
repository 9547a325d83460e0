import { millisecondsInDay } from "date-fns/constants";

import { accountSession } from "../account/session";
import { deleteBackup, insertBackup, listOwnBackups } from "../db/repositories/backups";
import { holdsAnything } from "../db/repositories/libraryTables";
import { isFailure } from "../model/failure";
import type { Runtime } from "../runtime/runtime";
import { TEMPORARY_FOLDER } from "../services/files";
import { contentDigest, type OnProgress, writeArchive } from "./writeArchive";

/** A safety copy is the library as it was just before a restore. */
const KEPT = { backup: 7, safety: 3 };
const COPY_ID = /^(backup|safety)-(\d+)-\w+$/;

type CopyKind = keyof typeof KEPT;
export type Copy = { id: string; kind: CopyKind; createdAt: number; sizeBytes: number };

type NewCopy = { id: string; lostImages: string[] };

/** The store's copies, the last made first. That is by date only for those from an earlier install, as clocks can be wrong. */
export async function listCopies({ backupStore, db }: Runtime): Promise<Copy[]> {
  const own = (await listOwnBackups(db)).map(({ id }) => id);
  const age = ({ id }: Copy): number => (own.includes(id) ? own.indexOf(id) : own.length);
  const copies = (await backupStore.list()).flatMap(({ id, sizeBytes }): Copy[] => {
    const [, kind, createdAt] = COPY_ID.exec(id) ?? [];
    return kind ? [{ id, sizeBytes, kind: kind as CopyKind, createdAt: Number(createdAt) }] : [];
  });
  return copies.sort(
    (first, second) => age(first) - age(second) || second.createdAt - first.createdAt,
  );
}

/** Puts a copy of the library in the store. An empty library gets none. */
export async function makeCopy(
  runtime: Runtime,
  kind: CopyKind,
  onProgress?: OnProgress,
): Promise<NewCopy | null> {
  const { db, files, backupStore, clock } = runtime;
  if (!(await holdsAnything(db, ["made", "chosen"]))) return null;
  const createdAt = clock.now();
  const id = `${kind}-${createdAt}-${runtime.newId().slice(0, 8)}`;
  const path = `${TEMPORARY_FOLDER}/${id}.zip`;
  const write = () => writeArchive(runtime, path, createdAt, onProgress);
  try {
    const manifest = await write().catch((error) =>
      isFailure(error, "changed") ? write() : Promise.reject(error),
    );
    const backup = {
      id,
      createdAt,
      sizeBytes: (await files.size(path)) ?? 0,
      deviceName: manifest.deviceName,
      schemaVersion: manifest.schemaVersion,
    };
    await backupStore.put(id, path);
    await insertBackup(
      db,
      backup,
      contentDigest(manifest),
      kind === "backup" ? await accountSession(runtime).currentUid() : null,
    );
    return { id, lostImages: manifest.lostImages };
  } finally {
    await files.remove(path);
  }
}

/** Removes the oldest copies, and the one before the newest if it holds the same. What cannot go now goes next time. */
export async function pruneCopies(runtime: Runtime, kind: CopyKind): Promise<void> {
  try {
    const digests = new Map(
      (await listOwnBackups(runtime.db)).map(({ id, digest }) => [id, digest]),
    );
    const [newest = "", ...older] = (await listCopies(runtime))
      .filter((copy) => copy.kind === kind)
      .map(({ id }) => id);
    const repeated =
      older[0] && digests.has(newest) && digests.get(older[0]) === digests.get(newest)
        ? older.splice(0, 1)
        : [];
    for (const id of [...repeated, ...older.slice(KEPT[kind] - 1)]) {
      await deleteBackup(runtime.db, id, await accountSession(runtime).currentUid());
      await runtime.backupStore.remove(id);
    }
  } catch {
    // The new copy is whole, so a spare old one is no failure.
  }
}

export async function backUp(runtime: Runtime, onProgress?: OnProgress): Promise<NewCopy | null> {
  const copy = await makeCopy(runtime, "backup", onProgress);
  await pruneCopies(runtime, "backup");
  return copy;
}

/** Subjects alone, as on a new install, are not worth a place among the seven. */
export async function isBackupDue(runtime: Runtime): Promise<boolean> {
  if (!(await holdsAnything(runtime.db, ["made"]))) return false;
  const last = (await listCopies(runtime)).find(({ kind }) => kind === "backup");
  return !last || Math.abs(runtime.clock.now() - last.createdAt) >= millisecondsInDay;
}
