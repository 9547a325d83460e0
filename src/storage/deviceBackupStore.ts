import type { BackupStore } from "../services/backupStore";
import type { FileStore } from "../services/files";

const FOLDER = "backups";
const pathOf = (id: string): string => `${FOLDER}/${id}.zip`;

export function deviceBackupStore(files: FileStore): BackupStore {
  return {
    put: (id, file) => files.move(file, pathOf(id)),
    list: async () =>
      (await files.list(FOLDER)).map(({ name, size }) => ({
        id: name.replace(/\.zip$/, ""),
        sizeBytes: size,
      })),
    get: async (id) => ((await files.size(pathOf(id))) === null ? null : pathOf(id)),
    remove: (id) => files.remove(pathOf(id)),
  };
}
