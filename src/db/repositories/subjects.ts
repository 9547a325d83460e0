import type { Sql } from "../database";

type FollowedSubject = { code: string; followedAt: number };

/** In the user's order. */
export function listFollowedSubjects(sql: Sql): Promise<FollowedSubject[]> {
  return sql.all("SELECT code, followed_at AS followedAt FROM followed_subjects ORDER BY position");
}

export function saveFollowedSubjects(sql: Sql, codes: string[], now: number): Promise<void> {
  const json = JSON.stringify(codes);
  return sql.transaction(async (tx) => {
    await tx.run(
      "DELETE FROM followed_subjects WHERE code NOT IN (SELECT value FROM json_each(?))",
      [json],
    );
    await tx.run(
      `INSERT INTO followed_subjects (code, position, followed_at) SELECT value, key, ? FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET position = excluded.position`,
      [now, json],
    );
  });
}
