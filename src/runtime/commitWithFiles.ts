import type { Sql } from "../db/database";
import { listLooseFiles, markLoose, unmarkLoose } from "../db/repositories/looseFiles";
import { type FileStore, TEMPORARY_FOLDER } from "../services/files";

type Storage = { db: Sql; files: FileStore };

type Change = {
  /** The files or folders that `write` makes. No row may refer to them yet. */
  adds?: string[];
  write?(): Promise<unknown>;
  /** Changes the rows, and returns the files that they no longer refer to. */
  commit(sql: Sql): Promise<string[] | void>;
};

async function discard({ db, files }: Storage, paths: string[]): Promise<void> {
  try {
    for (const path of paths) await files.remove(path);
    if (paths.length > 0) await unmarkLoose(db, paths);
  } catch {
    // They stay marked, so the next launch tries again.
  }
}

/** Changes files and rows together. Whenever it fails or is killed, no row lacks its file and no file stays behind. */
export async function commitWithFiles(
  storage: Storage,
  { adds = [], write, commit }: Change,
): Promise<void> {
  let unwanted = adds;
  try {
    await markLoose(storage.db, adds);
    await write?.();
    unwanted = await storage.db.transaction(async (sql) => {
      const released = (await commit(sql)) ?? [];
      await unmarkLoose(sql, adds);
      await markLoose(sql, released);
      return released;
    });
  } finally {
    await discard(storage, unwanted);
  }
}

/** Removes what interrupted work left. It runs at launch, before any new work can begin. */
export async function sweepLooseFiles(storage: Storage): Promise<void> {
  await discard(storage, [TEMPORARY_FOLDER, ...(await listLooseFiles(storage.db))]);
}
