import type { ListedPaper, Paper } from "../../model/paper";
import type { Sql } from "../database";

/** Selects a PaperRow from a query that includes the `papers` table. */
export const PAPER_COLUMNS = `papers.arxiv_id AS arxivId, papers.version, papers.title, papers.abstract, papers.authors,
  papers.primary_category AS primaryCategory, papers.categories, papers.comments, papers.journal_ref AS journalRef,
  papers.has_html AS hasHtml, papers.doi, papers.submitted_at AS submittedAt, papers.updated_at AS updatedAt,
  papers.withdrawn`;

export type PaperRow = Omit<Paper, "authors" | "categories" | "hasHtml" | "withdrawn"> & {
  authors: string;
  categories: string;
  hasHtml: number | null;
  withdrawn: number;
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

/** Stores what listings say, in one statement. A row about an older version changes nothing. */
export function saveListedPapers(sql: Sql, papers: ListedPaper[]): Promise<void> {
  return sql.run(
    `INSERT INTO papers (arxiv_id, version, title, abstract, authors, primary_category, categories, comments,
       journal_ref, has_html)
     SELECT value ->> 'arxivId', value ->> 'version', value ->> 'title', value ->> 'abstract', value -> 'authors',
       value ->> 'primaryCategory', value -> 'categories', value ->> 'comments', value ->> 'journalRef',
       value ->> 'hasHtml'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       version = coalesce(excluded.version, version), title = excluded.title, abstract = excluded.abstract,
       authors = excluded.authors, primary_category = excluded.primary_category, categories = excluded.categories,
       comments = coalesce(excluded.comments, comments), journal_ref = coalesce(excluded.journal_ref, journal_ref),
       has_html = excluded.has_html
     WHERE coalesce(excluded.version >= version, true)`,
    [JSON.stringify(papers)],
  );
}
