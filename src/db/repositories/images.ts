import type { Fingerprint } from "../../storage/checksum";
import type { Sql } from "../database";

export type StoredImage = Fingerprint & { path: string; sha256: string };

export const imagePath = (id: string): string => `clips/${id}.jpg`;

export function insertImage(sql: Sql, { path, size, crc32, sha256 }: StoredImage): Promise<void> {
  return sql.run("INSERT INTO images VALUES (?, ?, ?, ?)", [path, size, crc32, sha256]);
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

export function listImages(sql: Sql): Promise<StoredImage[]> {
  return sql.all("SELECT path, size, crc32, sha256 FROM images");
}

/** Takes [from, to] pairs. The clips follow their images. */
export function renameImages(sql: Sql, renamings: [string, string][]): Promise<void> {
  return sql.run(
    "UPDATE images SET path = pair.value ->> 1 FROM json_each(?) AS pair WHERE images.path = pair.value ->> 0",
    [JSON.stringify(renamings)],
  );
}
