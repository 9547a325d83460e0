import type { Sql } from "../database";

/** A loose file is one that may be on disk while no row refers to it. */
export function markLoose(sql: Sql, paths: string[]): Promise<void> {
  return sql.run("INSERT OR IGNORE INTO loose_files SELECT value FROM json_each(?)", [
    JSON.stringify(paths),
  ]);
}

export function unmarkLoose(sql: Sql, paths: string[]): Promise<void> {
  return sql.run("DELETE FROM loose_files WHERE path IN (SELECT value FROM json_each(?))", [
    JSON.stringify(paths),
  ]);
}

export async function listLooseFiles(sql: Sql): Promise<string[]> {
  return (await sql.all<{ path: string }>("SELECT path FROM loose_files")).map(({ path }) => path);
}
