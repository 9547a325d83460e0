import type { Day } from "../../model/day";
import type { Sql } from "../database";

export type PaperMark = "opened" | "clipped" | "queued" | "bundled";

const TABLE_BY_MARK: Record<PaperMark, string> = {
  opened: "opened_papers",
  clipped: "clips",
  queued: "read_next",
  bundled: "bundle_items",
};

export const MARK_TABLES = [...Object.values(TABLE_BY_MARK), "bundles"];

/** What the user has done with the papers that the followed subjects list on those days, by id. */
export async function listMarksOnDays(sql: Sql, days: Day[]): Promise<Record<string, PaperMark[]>> {
  const selects = Object.entries(TABLE_BY_MARK).map(
    ([mark, table]) =>
      `SELECT DISTINCT arxiv_id AS arxivId, '${mark}' AS mark FROM ${table} WHERE arxiv_id IN listed`,
  );
  const rows = await sql.all<{ arxivId: string; mark: PaperMark }>(
    `WITH listed AS (
       SELECT arxiv_id FROM followed_subjects CROSS JOIN feed_entries
       WHERE subject = code AND day IN (SELECT value FROM json_each(?)))
     ${selects.join(" UNION ALL ")}`,
    [JSON.stringify(days)],
  );
  const marks: Record<string, PaperMark[]> = {};
  for (const { arxivId, mark } of rows) (marks[arxivId] ??= []).push(mark);
  return marks;
}
