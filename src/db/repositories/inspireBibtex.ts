import type { Sql } from "../database";

export function saveInspireBibtex(sql: Sql, arxivId: string, entry: string): Promise<void> {
  return sql.run("REPLACE INTO inspire_bibtex (arxiv_id, entry) VALUES (?, ?)", [arxivId, entry]);
}

/** INSPIRE's entries for those of the papers that have one, by id. */
export async function findInspireBibtex(
  sql: Sql,
  arxivIds: string[],
): Promise<Map<string, string>> {
  const rows = await sql.all<{ id: string; entry: string }>(
    "SELECT arxiv_id AS id, entry FROM inspire_bibtex WHERE arxiv_id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(arxivIds)],
  );
  return new Map(rows.map(({ id, entry }) => [id, entry]));
}
