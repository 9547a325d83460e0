import { findClip } from "../db/repositories/clips";
import { readInk } from "../db/repositories/ink";
import { findPaper } from "../db/repositories/papers";
import { idAsFileName } from "../model/arxivId";
import { formatInstant } from "../model/day";
import { cancelled, Failure, messageOf } from "../model/failure";
import type { Runtime } from "../runtime/runtime";
import { TEMPORARY_FOLDER } from "../services/files";
import type { ExportedClip } from "./clipPage";

export const EXPORT_LIMIT = 50;
export const OVER_EXPORT_LIMIT = `One PDF holds at most ${EXPORT_LIMIT} clips. Share the rest in a second one.`;

type Options = { signal?: AbortSignal; onProgress?(pagesDone: number): void };

async function readClip({ db, files }: Runtime, id: string): Promise<ExportedClip> {
  const clip = await findClip(db, id);
  const paper = clip && (await findPaper(db, clip.arxivId));
  if (!clip || !paper) throw new Failure("missing", "It is no longer in your library.");
  if (!(await files.size(clip.pageImagePath)))
    throw new Failure("missing", "This device has lost its image.");
  return {
    clip,
    paper,
    strokes: (await readInk(db, id)).strokes,
    image: await files.read(clip.pageImagePath),
  };
}

/** Writes the clips, in this order, as a PDF in a temporary folder of its own. The caller removes the folder. */
export async function exportClips(
  runtime: Runtime,
  ids: string[],
  { signal, onProgress }: Options = {},
): Promise<{ folder: string; path: string; size: number }> {
  if (ids.length > EXPORT_LIMIT) throw new Failure("too-large", OVER_EXPORT_LIMIT);
  // The PDF and font libraries are large, so they are not run until the first export.
  const { startHandout } = require("./handout") as typeof import("./handout");
  const handout = await startHandout(runtime.readFont);
  let name = `Daysheaf-clips-${formatInstant(runtime.clock.now(), "yyyy-MM-dd-HHmmss")}`;

  for (const [place, id] of ids.entries()) {
    try {
      const exported = await readClip(runtime, id);
      await handout.add(exported);
      if (ids.length === 1)
        name = `${idAsFileName(exported.clip)}-page-${exported.clip.pageNumber}`;
    } catch (error) {
      throw new Failure("export", `Clip ${place + 1} could not be exported. ${messageOf(error)}`);
    }
    onProgress?.(place + 1);
    if (signal?.aborted) throw cancelled();
  }

  const bytes = await handout.finish();
  if (signal?.aborted) throw cancelled();
  const folder = `${TEMPORARY_FOLDER}/${runtime.newId()}`;
  const path = `${folder}/${name}.pdf`;
  await runtime.files.write(path, bytes);
  return { folder, path, size: bytes.length };
}
