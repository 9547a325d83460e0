import { type CachedPdf, findCachedPdf, saveCachedPdf } from "../db/repositories/cachedPdfs";
import { idAsFileName, type PaperRef, versionedId } from "../model/arxivId";
import { Failure } from "../model/failure";
import type { RequestOptions } from "../remote/remote";
import type { Runtime } from "../runtime/runtime";
import { type Progress, TEMPORARY_FOLDER } from "../services/files";

const PDF_LIMIT_BYTES = 250e6;

type Options = RequestOptions & { onProgress?(progress: Progress): void };

/** A paper's PDF from the cache, downloaded first if it is not there. */
export async function obtainPdf(
  { db, remote, files, clock, newId }: Runtime,
  wanted: PaperRef,
  options: Options,
): Promise<CachedPdf> {
  const cached = await findCachedPdf(db, wanted);
  if (cached) return cached;

  const partial = `${TEMPORARY_FOLDER}/${newId()}.pdf`;
  try {
    const reply = await remote.download(`https://arxiv.org/pdf/${versionedId(wanted)}`, partial, {
      ...options,
      limitBytes: PDF_LIMIT_BYTES,
    });
    const head = new TextDecoder().decode(await files.read(partial, { start: 0, end: 5 }));
    if (reply.status !== 200 || head !== "%PDF-")
      throw new Failure("damaged", "arXiv did not send a PDF.");
    const version =
      wanted.version ?? Number(/v(\d+)\.pdf/.exec(reply.headers["content-disposition"] ?? "")?.[1]);
    if (!version) throw new Failure("damaged", "arXiv did not say which version it sent.");
    const paper = { arxivId: wanted.arxivId, version };
    const pdf = {
      ...paper,
      path: `pdfs/${idAsFileName(paper)}.pdf`,
      size: (await files.size(partial)) ?? 0,
    };
    await files.move(partial, pdf.path);
    await saveCachedPdf(db, pdf, clock.now());
    return pdf;
  } finally {
    await files.remove(partial);
  }
}
