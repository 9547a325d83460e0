import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import type { CachedPdf } from "../db/repositories/cachedPdfs";
import { useRuntime } from "../hooks/useRuntime";
import { pdfRenderer } from "./pdfRenderer";

/** Few enough that a page the user turns to never waits long. */
const PAGES_A_JOB = 8;

/** A PDF's text, page by page, growing as it is read. */
export function usePageTexts(pdf: CachedPdf): {
  texts: string[];
  whole: boolean;
  error: Error | null;
} {
  const runtime = useRuntime();
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ["pdf-texts", pdf.path],
    initialPageParam: 1,
    queryFn: ({ pageParam: first, signal }) => {
      const pages = Array.from(
        { length: Math.min(PAGES_A_JOB, pdf.pageCount - first + 1) },
        (_, step) => first + step,
      );
      return pdfRenderer(runtime).ask(
        { kind: "texts", file: pdf, pages },
        { priority: "background", signal },
      );
    },
    getNextPageParam: (_texts, _all, first) =>
      first + PAGES_A_JOB <= pdf.pageCount ? first + PAGES_A_JOB : null,
  });

  const nextBatch = hasNextPage && !isFetching && !error ? data?.pages.length : undefined;
  useEffect(() => {
    if (nextBatch) void fetchNextPage();
  }, [nextBatch, fetchNextPage]);

  const texts = data?.pages.flat() ?? [];
  return { texts, whole: texts.length === pdf.pageCount, error };
}
