import { millisecondsInWeek } from "date-fns/constants";

import {
  type CitationSnapshot,
  type CitationTotal,
  type InspirePaper,
  isSnapshotDue,
} from "../../model/citations";
import type { Sql } from "../database";

/** No report looks further back for details, so older snapshots keep only their totals. */
const DETAIL_KEPT_MS = 6 * millisecondsInWeek;

type AuthorPaper = InspirePaper & { role: "citing" | "own" };

export async function findLatestSnapshot(
  sql: Sql,
  inspireId: string,
): Promise<CitationSnapshot | null> {
  const row = await sql.first<CitationTotal & { paperCitations: string }>(
    `SELECT taken_at AS takenAt, total_citations AS totalCitations, paper_citations AS paperCitations
     FROM citation_snapshots WHERE inspire_id = ? ORDER BY taken_at DESC LIMIT 1`,
    [inspireId],
  );
  return row && { ...row, paperCitations: JSON.parse(row.paperCitations) };
}

/** The recent totals, newest first. At two a day they still reach back past a week. */
export function listTotals(sql: Sql, inspireId: string): Promise<CitationTotal[]> {
  return sql.all(
    `SELECT taken_at AS takenAt, total_citations AS totalCitations FROM citation_snapshots
     WHERE inspire_id = ? ORDER BY taken_at DESC LIMIT 60`,
    [inspireId],
  );
}

/** Does nothing if the author was removed meanwhile, or has a snapshot from the last 12 hours. */
export function saveSnapshot(
  sql: Sql,
  inspireId: string,
  { takenAt, totalCitations, paperCitations }: CitationSnapshot,
  papers: AuthorPaper[],
): Promise<void> {
  return sql.transaction(async (tx) => {
    const [latest] = await listTotals(tx, inspireId);
    const tracked = await tx.first("SELECT 1 FROM authors WHERE inspire_id = ?", [inspireId]);
    if (!tracked || !isSnapshotDue(latest?.takenAt ?? null, takenAt)) return;

    const outdated = [inspireId, (latest?.takenAt ?? takenAt) - DETAIL_KEPT_MS];
    await tx.run(
      "UPDATE citation_snapshots SET paper_citations = '[]' WHERE inspire_id = ? AND taken_at < ?",
      outdated,
    );
    await tx.run("DELETE FROM author_papers WHERE inspire_id = ? AND seen_at < ?", outdated);
    await tx.run(
      "INSERT INTO citation_snapshots (inspire_id, taken_at, total_citations, paper_citations) VALUES (?, ?, ?, ?)",
      [inspireId, takenAt, totalCitations, JSON.stringify(paperCitations)],
    );
    await tx.run(
      `INSERT OR IGNORE INTO author_papers (inspire_id, seen_at, role, recid, title, byline, arxiv_id, added_at)
       SELECT ?, ?, value ->> 'role', value ->> 'recid', value ->> 'title', value ->> 'byline', value ->> 'arxivId',
         value ->> 'addedAt' FROM json_each(?)`,
      [inspireId, takenAt, JSON.stringify(papers)],
    );
  });
}

/** The papers that checks after that time were the first to find, newest first. */
export function listPapersSeenAfter(
  sql: Sql,
  inspireId: string,
  role: AuthorPaper["role"],
  time: number,
): Promise<InspirePaper[]> {
  return sql.all(
    `SELECT recid, title, byline, arxiv_id AS arxivId, added_at AS addedAt FROM author_papers
     WHERE inspire_id = ? AND role = ? AND seen_at > ? ORDER BY added_at DESC`,
    [inspireId, role, time],
  );
}
