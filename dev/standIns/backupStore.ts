import type { BackupStore } from "../../src/services/backupStore";
import { type FileStore, TEMPORARY_FOLDER } from "../../src/services/files";
import { BACKUPS_PATH } from "../previewSettings";

/** Keeps backups on the local server, where they outlive the app's own data. */
export function serverBackupStore(files: FileStore, origin: string): BackupStore {
  const request = (id: string, init?: RequestInit): Promise<Response> =>
    fetch(`${origin}${BACKUPS_PATH}/${id}`, init);
  return {
    put: async (id, file) =>
      void (await request(id, {
        method: "PUT",
        body: (await files.read(file)) as Uint8Array<ArrayBuffer>,
      })),
    list: async () => (await request("")).json(),
    async get(id) {
      const reply = await request(id);
      if (!reply.ok) return null;
      const path = `${TEMPORARY_FOLDER}/fetched-${id}.zip`;
      await files.write(path, new Uint8Array(await reply.arrayBuffer()));
      return path;
    },
    remove: async (id) => void (await request(id, { method: "DELETE" })),
  };
}
