import { insertClip } from "../db/repositories/clips";
import type { Clip, ClippedPage, PageCapture } from "../model/clip";
import type { Runtime } from "../runtime/runtime";

/** Files first and the row last, so that a clip never lacks its images. */
export async function saveClip(
  { db, files, clock, newId }: Runtime,
  page: ClippedPage,
  capture: PageCapture,
): Promise<Clip> {
  const id = newId();
  const now = clock.now();
  const clip: Clip = {
    ...page,
    id,
    pageWidth: capture.width,
    pageHeight: capture.height,
    pageImagePath: `clips/${id}.jpg`,
    thumbnailPath: `clips/${id}-thumbnail.jpg`,
    note: "",
    createdAt: now,
    updatedAt: now,
  };
  try {
    await files.write(clip.pageImagePath, capture.image);
    await files.write(clip.thumbnailPath, capture.thumbnail);
    await insertClip(db, clip, capture.text);
    return clip;
  } catch (error) {
    await Promise.allSettled([files.remove(clip.pageImagePath), files.remove(clip.thumbnailPath)]);
    throw error;
  }
}
