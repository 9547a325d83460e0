import { decodePoints, encodePoints, type InkStroke } from "../../model/ink";
import type { Sql } from "../database";
import { markThumbnailStale } from "./thumbnails";

type StoredInk = {
  /** As last drawn, a draft included. */
  strokes: InkStroke[];
  hasDraft: boolean;
  nextSeq: number;
};

export async function readInk(sql: Sql, clipId: string): Promise<StoredInk> {
  const rows = await sql.all<Omit<InkStroke, "points"> & { points: string; draft: string | null }>(
    "SELECT seq, draft, tool, colour, width, points FROM ink_strokes WHERE clip_id = ? ORDER BY seq",
    [clipId],
  );
  return {
    strokes: rows.flatMap(({ draft, points, ...stroke }) =>
      draft === "erased" ? [] : { ...stroke, points: decodePoints(points) },
    ),
    hasDraft: rows.some(({ draft }) => draft !== null),
    nextSeq: (rows.at(-1)?.seq ?? 0) + 1,
  };
}

export async function writeInkDraft(
  sql: Sql,
  clipId: string,
  added: InkStroke[],
  removed: InkStroke[],
): Promise<void> {
  const chosen = "clip_id = ? AND seq IN (SELECT value FROM json_each(?))";
  const removal = [clipId, JSON.stringify(removed.map(({ seq }) => seq))];
  await sql.run(`DELETE FROM ink_strokes WHERE draft = 'added' AND ${chosen}`, removal);
  await sql.run(`UPDATE ink_strokes SET draft = 'erased' WHERE ${chosen}`, removal);
  await sql.run(
    `INSERT INTO ink_strokes (clip_id, draft, seq, tool, colour, width, points)
     SELECT ?, 'added', value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET draft = nullif(draft, 'erased')`,
    [
      clipId,
      JSON.stringify(
        added.map(({ seq, tool, colour, width, points }) => [
          seq,
          tool,
          colour,
          width,
          encodePoints(points),
        ]),
      ),
    ],
  );
  await markThumbnailStale(sql, clipId);
}

export async function settleInkDraft(
  sql: Sql,
  clipId: string,
  outcome: "keep" | "discard",
): Promise<void> {
  await sql.run("DELETE FROM ink_strokes WHERE clip_id = ? AND draft = ?", [
    clipId,
    outcome === "keep" ? "erased" : "added",
  ]);
  await sql.run("UPDATE ink_strokes SET draft = NULL WHERE clip_id = ? AND draft IS NOT NULL", [
    clipId,
  ]);
  await markThumbnailStale(sql, clipId);
}
