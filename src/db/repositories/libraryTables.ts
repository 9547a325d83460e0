import { chunksOf } from "../../model/lists";
import type { SqlValue } from "../../services/sql";
import type { Sql } from "../database";
import { indexClips } from "./clipSearch";

export type Row = Record<string, SqlValue>;

type LibraryTable = {
  name: string;
  /** "made" by the user, "chosen" by them, or "noted" by the app as they read. */
  origin: "made" | "chosen" | "noted";
  /** For a table that also holds cached rows: which of them belong to the library. */
  only?: string;
  rowsAPart?: number;
};

const SAVED = "arxiv_id IN saved_papers";

/** What a backup holds, parents before their children. The other tables are caches, or belong to one device. */
export const LIBRARY_TABLES: LibraryTable[] = [
  { name: "papers", origin: "noted", only: SAVED },
  { name: "inspire_bibtex", origin: "noted", only: SAVED },
  { name: "followed_subjects", origin: "chosen" },
  { name: "read_days", origin: "noted", rowsAPart: 2000 },
  { name: "last_pages", origin: "noted", rowsAPart: 2000 },
  { name: "images", origin: "noted", rowsAPart: 2000 },
  { name: "clips", origin: "made" },
  { name: "ink_strokes", origin: "made", rowsAPart: 500 },
  { name: "stale_thumbnails", origin: "noted" },
  { name: "bundles", origin: "made" },
  { name: "bundle_items", origin: "made", rowsAPart: 2000 },
  { name: "read_next", origin: "made", rowsAPart: 2000 },
  { name: "authors", origin: "noted" },
  { name: "tracked_profiles", origin: "made" },
  { name: "citation_snapshots", origin: "made" },
  { name: "author_papers", origin: "noted", rowsAPart: 1000 },
];

/** Hands over a table's rows a part at a time, and returns how many there were. */
export async function readInParts(
  sql: Sql,
  { name, only = "true", rowsAPart = 100 }: LibraryTable,
  take: (rows: Row[]) => Promise<void>,
): Promise<number> {
  const ids = (
    await sql.all<{ id: number }>(`SELECT rowid AS id FROM ${name} WHERE ${only} ORDER BY rowid`)
  ).map(({ id }) => id);
  for (const part of chunksOf(ids, rowsAPart)) {
    await take(
      await sql.all(
        `SELECT * FROM ${name} WHERE rowid IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
        [JSON.stringify(part)],
      ),
    );
  }
  return ids.length;
}

/** The columns come from the table itself, so no name in the rows reaches the SQL. */
export async function writeRows(
  sql: Sql,
  { name, only }: LibraryTable,
  rows: Row[],
): Promise<void> {
  const columns = (await sql.all<{ name: string }>(`PRAGMA table_info(${name})`)).map(
    (column) => column.name,
  );
  const notOutdated =
    "NOT EXISTS (SELECT 1 FROM papers WHERE arxiv_id = value ->> 'arxiv_id' AND version > value ->> 'version')";
  await sql.run(
    `${only ? "REPLACE" : "INSERT"} INTO ${name} (${columns.join(", ")})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join(", ")} FROM json_each(?) WHERE ${name === "papers" ? notOutdated : "true"}`,
    [JSON.stringify(rows)],
  );
}

export async function holdsAnything(sql: Sql, origins: LibraryTable["origin"][]): Promise<boolean> {
  const tests = LIBRARY_TABLES.filter(({ origin }) => origins.includes(origin)).map(
    ({ name }) => `EXISTS (SELECT 1 FROM ${name})`,
  );
  return (await sql.first(`SELECT 1 WHERE ${tests.join(" OR ")}`)) !== null;
}

/** Inside the caller's transaction, swaps the library for the one in `source`. Cached listings and papers stay. */
export async function replaceLibrary(sql: Sql, source: Sql): Promise<void> {
  await sql.run("DELETE FROM clip_search");
  for (const { name, only } of [...LIBRARY_TABLES].reverse())
    if (!only) await sql.run(`DELETE FROM ${name}`);
  for (const table of LIBRARY_TABLES) {
    await readInParts(source, table, async (rows) => {
      await writeRows(sql, table, rows);
      if (table.name === "clips")
        await indexClips(
          sql,
          rows.map(({ id }) => String(id)),
        );
    });
  }
}
