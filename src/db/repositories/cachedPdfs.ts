import type { PaperRef } from "../../model/arxivId";
import type { Sql } from "../database";

export type CachedPdf = {
  arxivId: string;
  version: number;
  path: string;
  size: number;
  pageCount: number;
};

const COLUMNS = "arxiv_id AS arxivId, version, path, size, page_count AS pageCount";

/** The cached file of that version, or the newest cached when no version is named. */
export function findCachedPdf(sql: Sql, { arxivId, version }: PaperRef): Promise<CachedPdf | null> {
  return sql.first(
    `SELECT ${COLUMNS} FROM cached_pdfs WHERE arxiv_id = ? AND version = coalesce(?, version) ORDER BY version DESC LIMIT 1`,
    [arxivId, version],
  );
}

export function saveCachedPdf(
  sql: Sql,
  { arxivId, version, path, size, pageCount }: CachedPdf,
  now: number,
): Promise<void> {
  return sql.run(
    "REPLACE INTO cached_pdfs (arxiv_id, version, path, size, page_count, cached_at) VALUES (?, ?, ?, ?, ?, ?)",
    [arxivId, version, path, size, pageCount, now],
  );
}

export function deleteCachedPdfs(sql: Sql, paths: string[]): Promise<void> {
  return sql.run("DELETE FROM cached_pdfs WHERE path IN (SELECT value FROM json_each(?))", [
    JSON.stringify(paths),
  ]);
}

export async function sumCachedBytes(sql: Sql): Promise<number> {
  return (
    (await sql.first<{ bytes: number | null }>("SELECT sum(size) AS bytes FROM cached_pdfs"))
      ?.bytes ?? 0
  );
}

/** The files of papers that are neither clipped nor queued, the longest unused first. */
export function listEvictablePdfs(sql: Sql): Promise<CachedPdf[]> {
  return sql.all(
    `SELECT ${COLUMNS} FROM cached_pdfs LEFT JOIN last_pages USING (arxiv_id, version)
     WHERE arxiv_id NOT IN (SELECT arxiv_id FROM clips UNION SELECT arxiv_id FROM read_next)
     ORDER BY max(cached_at, coalesce(read_at, 0))`,
  );
}

export async function findLastPage(
  sql: Sql,
  { arxivId, version }: PaperRef,
): Promise<number | null> {
  const row = await sql.first<{ page: number }>(
    "SELECT page FROM last_pages WHERE arxiv_id = ? AND version = ?",
    [arxivId, version],
  );
  return row?.page ?? null;
}

export function saveLastPage(
  sql: Sql,
  { arxivId, version }: PaperRef,
  page: number,
  now: number,
): Promise<void> {
  return sql.run("REPLACE INTO last_pages (arxiv_id, version, page, read_at) VALUES (?, ?, ?, ?)", [
    arxivId,
    version,
    page,
    now,
  ]);
}
