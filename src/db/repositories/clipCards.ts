import type { Clip } from "../../model/clip";
import type { PaperSummary } from "../../model/paper";
import type { Sql } from "../database";
import { CLIP_COLUMNS } from "./clips";
import { matchExpression } from "./clipSearch";
import { SUMMARY_COLUMNS } from "./papers";

export type ClipFilter = { query: string; arxivId: string | null; bundleId: string | null };
export type ClipCardData = Clip & {
  title: string;
  latestVersion: number | null;
  withdrawn: number | null;
};

/** The newest clips that pass the filter. */
export function listClipCards(
  sql: Sql,
  { query, arxivId, bundleId }: ClipFilter,
  limit: number,
): Promise<ClipCardData[]> {
  const match = matchExpression(query);
  const conditions = Object.entries({
    "clip_search MATCH ?": match,
    // The index holds only letters and digits, so a query of bare signs is looked for in notes as it stands.
    "instr(note, ?)": match ? null : query.trim(),
    "clips.arxiv_id = ?": arxivId,
    "clips.arxiv_id IN (SELECT arxiv_id FROM bundle_items WHERE bundle_id = ?)": bundleId,
  }).filter(([, value]) => value);
  return sql.all(
    `SELECT ${CLIP_COLUMNS}, title, papers.version AS latestVersion, papers.withdrawn
     FROM ${match ? "clip_search CROSS JOIN clips ON seq = clip_search.rowid" : "clips"} CROSS JOIN papers USING (arxiv_id)
     WHERE ${conditions.map(([condition]) => condition).join(" AND ") || "true"}
     ORDER BY ${match ? "clip_search.rowid" : "seq"} DESC LIMIT ?`,
    [...conditions.map(([, value]) => value), limit],
  );
}

export async function countClips(sql: Sql): Promise<number> {
  return (await sql.first<{ count: number }>("SELECT count(*) AS count FROM clips"))?.count ?? 0;
}

/** The papers with clips, the last clipped first. */
export function listClippedPapers(sql: Sql): Promise<PaperSummary[]> {
  return sql.all(
    `SELECT ${SUMMARY_COLUMNS} FROM clips JOIN papers USING (arxiv_id) GROUP BY arxiv_id ORDER BY max(seq) DESC`,
  );
}
