import { foldForSearch, searchWords } from "../../model/searchText";
import { searchableText } from "../../tex/searchableText";
import type { Sql } from "../database";

/** Chinese and Japanese have no spaces, so each of their characters is indexed as a word. */
const spaceOutIdeographs = (text: string): string =>
  text.replace(/[\u3041-\u3096\u30a1-\u30ff\u3400-\u9fff]/g, " $& ");

/** Brings these clips' entries in the search index up to date. */
export async function indexClips(sql: Sql, ids: string[]): Promise<void> {
  const rows = await sql.all<{ seq: number; note: string; pageText: string; paperText: string }>(
    `SELECT seq, note, page_text AS pageText, search_text AS paperText FROM clips JOIN papers USING (arxiv_id)
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  const entries = rows.map(({ seq, note, pageText, paperText }) => [
    seq,
    spaceOutIdeographs(`${searchableText(note)} ${paperText} ${foldForSearch(pageText)}`),
  ]);
  await sql.run(
    "REPLACE INTO clip_search (rowid, words) SELECT value ->> 0, value ->> 1 FROM json_each(?)",
    [JSON.stringify(entries)],
  );
}

/** An FTS5 query for clips with a word starting with each typed word. Quoting keeps operators as text. */
export function matchExpression(query: string): string {
  return searchWords(query)
    .map((word) => `"${spaceOutIdeographs(word)}"*`)
    .join(" ");
}
