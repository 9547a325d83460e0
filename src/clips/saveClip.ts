import { deleteClipRows, insertClip } from "../db/repositories/clips";
import { insertImage } from "../db/repositories/images";
import { findPaper } from "../db/repositories/papers";
import type { Clip, ClippedPage, PageCapture } from "../model/clip";
import { completePaper } from "../paper/completePaper";
import { commitWithFiles } from "../runtime/commitWithFiles";
import type { Runtime } from "../runtime/runtime";
import { describeImage } from "./describeImage";

export async function saveClip(
  runtime: Runtime,
  page: ClippedPage,
  { image, thumbnail, text, width, height }: PageCapture,
): Promise<Clip> {
  const { db, files, clock, newId } = runtime;
  // A reader opened from a link has no stored paper yet.
  if (!(await findPaper(db, page.arxivId)))
    await completePaper(runtime, page.arxivId, { urgency: "tapped" });

  const imageRow = await describeImage(runtime, image);
  const thumbnailRow = await describeImage(runtime, thumbnail);
  const clip: Clip = {
    ...page,
    id: newId(),
    pageWidth: width,
    pageHeight: height,
    pageImagePath: imageRow.path,
    thumbnailPath: thumbnailRow.path,
    note: "",
    overlongNote: null,
    createdAt: clock.now(),
    updatedAt: clock.now(),
  };
  await commitWithFiles(runtime, {
    adds: [clip.pageImagePath, clip.thumbnailPath],
    async write() {
      await files.write(clip.pageImagePath, image);
      await files.write(clip.thumbnailPath, thumbnail);
    },
    async commit(sql) {
      await insertImage(sql, imageRow);
      await insertImage(sql, thumbnailRow);
      await insertClip(sql, clip, text);
    },
  });
  return clip;
}

export function deleteClips(runtime: Runtime, ids: string[]): Promise<void> {
  return commitWithFiles(runtime, { commit: (sql) => deleteClipRows(sql, ids) });
}
