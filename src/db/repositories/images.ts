import { type Fingerprint, fingerprintOf } from "../../storage/checksum";
import type { Sql } from "../database";

export const imagePath = (id: string): string => `clips/${id}.jpg`;

export function insertImage(sql: Sql, path: string, bytes: Uint8Array): Promise<void> {
  const { size, crc32 } = fingerprintOf(bytes);
  return sql.run("INSERT INTO images (path, size, crc32) VALUES (?, ?, ?)", [path, size, crc32]);
}

export function deleteImages(sql: Sql, paths: string[]): Promise<void> {
  return sql.run("DELETE FROM images WHERE path IN (SELECT value FROM json_each(?))", [
    JSON.stringify(paths),
  ]);
}

export async function sumImageBytes(sql: Sql): Promise<number> {
  return (
    (await sql.first<{ bytes: number | null }>("SELECT sum(size) AS bytes FROM images"))?.bytes ?? 0
  );
}

export type StoredImage = Fingerprint & { path: string };

export function listImages(sql: Sql): Promise<StoredImage[]> {
  return sql.all("SELECT path, size, crc32 FROM images");
}

/** Takes [from, to] pairs. The clips follow their images. */
export function renameImages(sql: Sql, renamings: [string, string][]): Promise<void> {
  return sql.run(
    "UPDATE images SET path = pair.value ->> 1 FROM json_each(?) AS pair WHERE images.path = pair.value ->> 0",
    [JSON.stringify(renamings)],
  );
}
