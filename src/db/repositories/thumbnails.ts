import type { Clip } from "../../model/clip";
import type { Sql } from "../database";
import { CLIP_COLUMNS } from "./clips";
import { deleteImages, insertImage, type StoredImage } from "./images";

/** A clip whose ink has changed since its thumbnail was made. `revision` rises with each change. */
export type StaleThumbnail = Clip & { revision: number };

export function markThumbnailStale(sql: Sql, clipId: string): Promise<void> {
  return sql.run(
    "INSERT INTO stale_thumbnails VALUES (?, 1) ON CONFLICT DO UPDATE SET revision = revision + 1",
    [clipId],
  );
}

export function listStaleThumbnails(sql: Sql): Promise<StaleThumbnail[]> {
  return sql.all(
    `SELECT ${CLIP_COLUMNS}, revision FROM stale_thumbnails CROSS JOIN clips ON id = clip_id`,
  );
}

/** Returns the file that is no longer wanted: the old thumbnail, or the new one if the clip has changed meanwhile. */
export async function replaceThumbnail(
  sql: Sql,
  stale: StaleThumbnail,
  image: StoredImage,
): Promise<string[]> {
  const unchanged = (await listStaleThumbnails(sql)).some(
    ({ thumbnailPath, revision }) =>
      thumbnailPath === stale.thumbnailPath && revision === stale.revision,
  );
  if (!unchanged) return [image.path];
  await insertImage(sql, image);
  await sql.run("UPDATE clips SET thumbnail_path = ? WHERE id = ?", [image.path, stale.id]);
  await sql.run("DELETE FROM stale_thumbnails WHERE clip_id = ?", [stale.id]);
  await deleteImages(sql, [stale.thumbnailPath]);
  return [stale.thumbnailPath];
}
