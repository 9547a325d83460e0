import type { UseQueryOptions } from "@tanstack/react-query";

import { type CachedPdf, findLastPage } from "../db/repositories/cachedPdfs";
import type { PaperRef } from "../model/arxivId";
import type { Runtime } from "../runtime/runtime";
import { findUsablePdf } from "./obtainPdf";

/** The room that the reader's lower controls take. */
export const READER_FOOT = 76;

export type Opening = { pdf: CachedPdf; lastPage: number };

export async function openingOf({ db }: Runtime, pdf: CachedPdf): Promise<Opening> {
  return { pdf, lastPage: Math.min(pdf.pageCount, (await findLastPage(db, pdf)) ?? 1) };
}

/** The query for where the reader would open, which is null unless the file is cached. */
export function cachedOpening(runtime: Runtime, wanted: PaperRef): UseQueryOptions<Opening | null> {
  return {
    queryKey: ["cached-opening", wanted],
    queryFn: () => findUsablePdf(runtime, wanted).then((pdf) => pdf && openingOf(runtime, pdf)),
    meta: { tables: ["papers", "cached_pdfs", "last_pages"] },
    gcTime: 0,
  };
}
