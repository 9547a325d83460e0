import {
  type CachedPdf,
  deleteCachedPdfs,
  findCachedPdf,
  saveCachedPdf,
} from "../db/repositories/cachedPdfs";
import { findPaper, markWithdrawn, noteVersion } from "../db/repositories/papers";
import { idAsFileName, type PaperRef } from "../model/arxivId";
import { Failure, isFailure } from "../model/failure";
import { downloadPdf, type PdfRequestOptions } from "../remote/arxiv/pdf";
import { commitWithFiles } from "../runtime/commitWithFiles";
import type { Runtime } from "../runtime/runtime";
import { TEMPORARY_FOLDER } from "../services/files";
import { pdfRenderer } from "./pdfRenderer";
import { PDF_CACHE_BYTES, trimPdfCache } from "./trimPdfCache";

const PAGE_LIMIT = 5000;

/** The cached file that answers for a paper. With no version named that is the latest known, or offline any. */
export async function findUsablePdf(
  { db, files, network }: Runtime,
  wanted: PaperRef,
): Promise<CachedPdf | null> {
  const [cached, paper] = await Promise.all([
    findCachedPdf(db, wanted),
    findPaper(db, wanted.arxivId),
  ]);
  if (!cached || (!wanted.version && cached.version < (paper?.version ?? 0) && network.isOnline()))
    return null;
  if ((await files.size(cached.path)) === cached.size) return cached;
  await deleteCachedPdfs(db, [cached.path]);
  return null;
}

async function downloadIntoCache(
  runtime: Runtime,
  wanted: PaperRef,
  partial: string,
  options: PdfRequestOptions,
): Promise<CachedPdf> {
  const { arxivId } = wanted;
  const { version, size } = await downloadPdf(runtime, wanted, partial, options);
  if (!version) throw new Failure("status", "arXiv did not say which version it sent.");
  const pageCount = await pdfRenderer(runtime).ask({
    kind: "count",
    file: { path: partial, size },
  });
  if (pageCount > PAGE_LIMIT)
    throw new Failure("too-large", `It has ${pageCount} pages, over the limit of 5,000.`);

  const pdf = {
    arxivId,
    version,
    size,
    pageCount,
    path: `pdfs/${idAsFileName({ arxivId, version })}.pdf`,
  };
  await trimPdfCache(runtime, PDF_CACHE_BYTES - size);
  await commitWithFiles(runtime, {
    adds: [pdf.path],
    write: () => runtime.files.move(partial, pdf.path),
    async commit(sql) {
      await saveCachedPdf(sql, pdf, runtime.clock.now());
      await noteVersion(sql, pdf);
    },
  });
  return pdf;
}

/** A paper's PDF from the cache, downloaded first if it is not there. */
export async function obtainPdf(
  runtime: Runtime,
  wanted: PaperRef,
  options: PdfRequestOptions,
): Promise<CachedPdf> {
  const cached = await findUsablePdf(runtime, wanted);
  if (cached) return cached;
  const partial = `${TEMPORARY_FOLDER}/${runtime.newId()}.pdf`;
  try {
    return await downloadIntoCache(runtime, wanted, partial, options);
  } catch (error) {
    if (isFailure(error, "withdrawn")) await markWithdrawn(runtime.db, wanted);
    throw error;
  } finally {
    await runtime.files.remove(partial);
  }
}
