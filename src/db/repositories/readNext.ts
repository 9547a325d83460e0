import type { Sql } from "../database";

type ReadNextItem = {
  arxivId: string;
  position: number | null;
  addedAt: number;
  done: number;
};

export function findReadNextItem(sql: Sql, arxivId: string): Promise<ReadNextItem | null> {
  return sql.first(
    "SELECT arxiv_id AS arxivId, position, added_at AS addedAt, done FROM read_next WHERE arxiv_id = ?",
    [arxivId],
  );
}

/** With no position the paper goes last. One that is already there keeps its place. */
export function putInReadNext(
  sql: Sql,
  { arxivId, position, addedAt, done }: ReadNextItem,
): Promise<void> {
  return sql.transaction(async (tx) => {
    if (await findReadNextItem(tx, arxivId)) return setReadNextDone(tx, arxivId, done === 1);
    // A reordering since the paper left may have given its position to another.
    await tx.run("UPDATE read_next SET position = position + 1 WHERE position >= ?", [position]);
    await tx.run(
      `INSERT INTO read_next (arxiv_id, added_at, done, position)
       SELECT ?, ?, ?, coalesce(?, max(position) + 1, 0) FROM read_next`,
      [arxivId, addedAt, done, position],
    );
  });
}

export function removeFromReadNext(sql: Sql, arxivId: string): Promise<void> {
  return sql.run("DELETE FROM read_next WHERE arxiv_id = ?", [arxivId]);
}

export function setReadNextDone(sql: Sql, arxivId: string, done: boolean): Promise<void> {
  return sql.run("UPDATE read_next SET done = ? WHERE arxiv_id = ?", [Number(done), arxivId]);
}
