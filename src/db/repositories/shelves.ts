import { moved } from "../../model/lists";
import type { Paper, PaperSummary } from "../../model/paper";
import type { Sql } from "../database";
import { PAPER_COLUMNS, paperFromRow, type PaperRow, SUMMARY_COLUMNS } from "./papers";

/** A list of papers in the user's order: Read Next, or one bundle. */
export type Shelf = { table: string; scope: string; values: string[]; doneColumn: string };

export const READ_NEXT: Shelf = {
  table: "read_next",
  scope: "true",
  values: [],
  doneColumn: "done",
};
export const bundleShelf = (id: string): Shelf => ({
  table: "bundle_items",
  scope: "bundle_id = ?",
  values: [id],
  doneColumn: "0",
});

export type ShelvedPaper = PaperSummary & {
  done: number;
  downloaded: number;
  withdrawn: number | null;
};

export function listShelf(
  sql: Sql,
  { table, scope, values, doneColumn }: Shelf,
  limit: number = -1,
): Promise<ShelvedPaper[]> {
  return sql.all(
    `SELECT ${SUMMARY_COLUMNS}, ${doneColumn} AS done, papers.withdrawn,
       EXISTS (SELECT 1 FROM cached_pdfs AS pdf
         WHERE pdf.arxiv_id = papers.arxiv_id AND pdf.version >= coalesce(papers.version, 0)) AS downloaded
     FROM ${table} JOIN papers USING (arxiv_id) WHERE ${scope} ORDER BY position LIMIT ?`,
    [...values, limit],
  );
}

export async function listShelfPapers(sql: Sql, { table, scope, values }: Shelf): Promise<Paper[]> {
  const rows = await sql.all<PaperRow>(
    `SELECT ${PAPER_COLUMNS} FROM ${table} JOIN papers USING (arxiv_id) WHERE ${scope} ORDER BY position`,
    values,
  );
  return rows.map(paperFromRow);
}

/** A place counted from 0, or a step from where the paper is stored, which a screen may not show yet. */
export type ShelfMove = { to: number } | { by: number };

export function moveOnShelf(
  sql: Sql,
  { table, scope, values }: Shelf,
  arxivId: string,
  move: ShelfMove,
): Promise<void> {
  return sql.transaction(async (tx) => {
    const rows = await tx.all<{ row: number; id: string }>(
      `SELECT rowid AS row, arxiv_id AS id FROM ${table} WHERE ${scope} ORDER BY position`,
      values,
    );
    const from = rows.findIndex(({ id }) => id === arxivId);
    if (from < 0) return;
    const place = "to" in move ? move.to : from + move.by;
    const order = JSON.stringify(moved(rows, from, place).map(({ row }) => row));
    await tx.run(
      `UPDATE ${table} SET position = wanted.key FROM json_each(?) AS wanted WHERE ${table}.rowid = wanted.value`,
      [order],
    );
  });
}
