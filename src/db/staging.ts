import type { SqlConnection } from "../services/sql";
import { databaseOver, type Sql } from "./database";

async function dropEverything(sql: Sql): Promise<void> {
  await sql.run("PRAGMA foreign_keys = OFF");
  // Virtual tables go first, and take their own tables with them.
  const objects = await sql.all<{ type: string; name: string }>(
    "SELECT type, name FROM sqlite_schema WHERE type IN ('table', 'view') ORDER BY rootpage",
  );
  await sql.transaction(async (tx) => {
    for (const { type, name } of objects) await tx.run(`DROP ${type} IF EXISTS "${name}"`);
  });
  await sql.run("PRAGMA user_version = 0");
  await sql.run("VACUUM");
  await sql.run("PRAGMA foreign_keys = ON");
}

/** Lends out an empty database, and leaves it empty and closed. */
export async function withStaging<Result>(
  connection: SqlConnection,
  work: (staging: Sql) => Promise<Result>,
): Promise<Result> {
  const staging = databaseOver(connection);
  try {
    await dropEverything(staging);
    return await work(staging);
  } finally {
    // The work's own outcome matters more, and the next use empties it first.
    await dropEverything(staging).catch(() => {});
    await connection.closeAsync();
  }
}
