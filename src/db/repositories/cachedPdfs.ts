import type { PaperRef } from "../../model/arxivId";
import type { Sql } from "../database";

export type CachedPdf = { arxivId: string; version: number; path: string; size: number };

/** The cached file of that version, or the newest cached when no version is named. */
export function findCachedPdf(sql: Sql, { arxivId, version }: PaperRef): Promise<CachedPdf | null> {
  return sql.first(
    `SELECT arxiv_id AS arxivId, version, path, size FROM cached_pdfs
     WHERE arxiv_id = ? AND version = coalesce(?, version) ORDER BY version DESC LIMIT 1`,
    [arxivId, version],
  );
}

export function saveCachedPdf(
  sql: Sql,
  { arxivId, version, path, size }: CachedPdf,
  now: number,
): Promise<void> {
  return sql.run(
    "REPLACE INTO cached_pdfs (arxiv_id, version, path, size, used_at) VALUES (?, ?, ?, ?, ?)",
    [arxivId, version, path, size, now],
  );
}
