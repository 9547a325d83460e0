import type { PaperRef } from "../../model/arxivId";
import { chunksOf } from "../../model/lists";
import type { ListedPaper, Paper, PaperSummary } from "../../model/paper";
import { searchWords } from "../../model/searchText";
import { foldAuthors } from "../../model/wording";
import { searchableText } from "../../tex/searchableText";
import type { Sql } from "../database";

/** Papers are prepared and stored a few at a time, which keeps the thread free between statements. */
const BATCH_SIZE = 25;

/** These select a PaperRow, and a PaperSummary, from a query that includes the `papers` table. */
export const PAPER_COLUMNS = `papers.arxiv_id AS arxivId, papers.version, papers.title, papers.abstract, papers.authors,
  papers.primary_category AS primaryCategory, papers.categories, papers.comments, papers.journal_ref AS journalRef,
  papers.has_html AS hasHtml, papers.doi, papers.submitted_at AS submittedAt, papers.updated_at AS updatedAt,
  papers.withdrawn`;
export const SUMMARY_COLUMNS = "papers.arxiv_id AS arxivId, papers.title, papers.byline";

export type PaperRow = Omit<Paper, "authors" | "categories" | "hasHtml" | "withdrawn"> & {
  authors: string;
  categories: string;
  hasHtml: number | null;
  withdrawn: number | null;
};

export function paperFromRow(row: PaperRow): Paper {
  return {
    ...row,
    authors: JSON.parse(row.authors),
    categories: JSON.parse(row.categories),
    hasHtml: row.hasHtml === null ? null : row.hasHtml === 1,
    withdrawn: row.withdrawn === 1,
  };
}

export async function findPaper(sql: Sql, arxivId: string): Promise<Paper | null> {
  const row = await sql.first<PaperRow>(`SELECT ${PAPER_COLUMNS} FROM papers WHERE arxiv_id = ?`, [
    arxivId,
  ]);
  return row && paperFromRow(row);
}

/** When the API last completed the paper, unless a listing has changed it since. */
export async function findCompletedAt(sql: Sql, arxivId: string): Promise<number | null> {
  return (
    (
      await sql.first<{ at: number | null }>(
        "SELECT completed_at AS at FROM papers WHERE arxiv_id = ?",
        [arxivId],
      )
    )?.at ?? null
  );
}

/** Stores what listings say. They never undo a newer version, nor the API's fuller account of the same one. */
export async function saveListedPapers(
  sql: Sql,
  papers: ListedPaper[],
  now: number,
): Promise<void> {
  for (const batch of chunksOf(papers, BATCH_SIZE)) {
    const rows = batch.map((paper) => ({
      ...paper,
      byline: foldAuthors(paper.authors),
      searchText: searchableText(paper.arxivId, paper.title, ...paper.authors),
    }));
    await sql.run(
      `INSERT INTO papers (arxiv_id, version, title, byline, abstract, authors, primary_category, categories, comments,
         journal_ref, has_html, search_text, stored_at)
       SELECT value ->> 'arxivId', value ->> 'version', value ->> 'title', value ->> 'byline', value ->> 'abstract',
         value -> 'authors', value ->> 'primaryCategory', value -> 'categories', value ->> 'comments',
         value ->> 'journalRef', value ->> 'hasHtml', value ->> 'searchText', ?
       FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET
         version = coalesce(excluded.version, version), title = excluded.title, byline = excluded.byline,
         abstract = excluded.abstract, authors = excluded.authors, primary_category = excluded.primary_category,
         categories = excluded.categories, journal_ref = coalesce(excluded.journal_ref, journal_ref),
         comments = coalesce(excluded.comments, iif(excluded.version = version, comments, NULL)),
         has_html = coalesce(excluded.has_html, iif(excluded.version = version, has_html, NULL)),
         search_text = excluded.search_text, stored_at = excluded.stored_at, completed_at = NULL
       WHERE coalesce(excluded.version > version OR (excluded.version = version AND completed_at IS NULL), true)`,
      [now, JSON.stringify(rows)],
    );
  }
}

/** Stores the API's or the abstract page's account of each paper's latest version. */
export function saveCompletePapers(sql: Sql, papers: Paper[], now: number): Promise<void> {
  return sql.transaction(async (tx) => {
    for (const paper of papers) {
      const { arxivId, version } = paper;
      await tx.run("UPDATE papers SET completed_at = NULL WHERE arxiv_id = ?", [arxivId]);
      await saveListedPapers(tx, [paper], now);
      await tx.run(
        "UPDATE papers SET doi = ?, submitted_at = ?, updated_at = ?, completed_at = ? WHERE arxiv_id = ? AND version = ?",
        [paper.doi, paper.submittedAt, paper.updatedAt, now, arxivId, version],
      );
      if (paper.withdrawn) await markWithdrawn(tx, paper);
    }
  });
}

/** A withdrawal is a version without files. The paper counts as withdrawn while that version is its latest. */
export function markWithdrawn(sql: Sql, { arxivId, version }: PaperRef): Promise<void> {
  return sql.run(
    "UPDATE papers SET withdrawn_version = ?, version = ? WHERE arxiv_id = ? AND coalesce(version, 0) <= ?",
    [version, version, arxivId, version],
  );
}

/** A download can reveal a version that no listing has told of. */
export function noteVersion(sql: Sql, { arxivId, version }: PaperRef): Promise<void> {
  return sql.run(
    "UPDATE papers SET version = ?, completed_at = NULL WHERE arxiv_id = ? AND coalesce(version, 0) < ?",
    [version, arxivId, version],
  );
}

export function markOpened(sql: Sql, arxivId: string): Promise<void> {
  return sql.run(
    "INSERT OR IGNORE INTO opened_papers SELECT arxiv_id FROM papers WHERE arxiv_id = ?",
    [arxivId],
  );
}

/** Stored papers whose id, title or authors hold every word, newest first. */
export function searchStoredPapers(
  sql: Sql,
  query: string,
  limit: number,
): Promise<PaperSummary[]> {
  const words = searchWords(query);
  return sql.all(
    `SELECT ${SUMMARY_COLUMNS} FROM papers WHERE ${words.map(() => "instr(search_text, ?)").join(" AND ") || "false"}
     ORDER BY rowid DESC LIMIT ?`,
    [...words, limit],
  );
}
