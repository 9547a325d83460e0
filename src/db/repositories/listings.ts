import type { Day } from "../../model/day";
import type { EntryKind, Listing, ListingHead, ListingNumber } from "../../model/listing";
import type { Sql } from "../database";
import { PAPER_COLUMNS, paperFromRow, type PaperRow, saveListedPapers } from "./papers";

const HEAD_COLUMNS = "subject, day, source, count, fetched_at AS fetchedAt";

/** /new printed the numbers that colleagues quote, /catchup's can drift, and an empty day may be arXiv's mistake. */
function authority(source: Listing["source"], count: number): number {
  return count === 0 ? 0 : { rss: 1, catchup: 2, new: 3 }[source];
}

/** Stores a listing, unless the day already has one of more authority. Says whether it did. */
export function saveListing(
  sql: Sql,
  { subject, day, source, entries }: Listing,
  now: number,
): Promise<boolean> {
  return sql.transaction(async (tx) => {
    const stored = await tx.first<ListingHead>(
      `SELECT ${HEAD_COLUMNS} FROM listings WHERE subject = ? AND day = ?`,
      [subject, day],
    );
    if (stored && authority(stored.source, stored.count) > authority(source, entries.length))
      return false;
    await saveListedPapers(
      tx,
      entries.map(({ paper }) => paper),
      now,
    );
    await tx.run("DELETE FROM listings WHERE subject = ? AND day = ?", [subject, day]);
    await tx.run(
      "INSERT INTO listings (subject, day, source, count, fetched_at) VALUES (?, ?, ?, ?, ?)",
      [subject, day, source, entries.length, now],
    );
    await tx.run(
      `INSERT INTO feed_entries (subject, day, number, kind, arxiv_id)
       SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
      [
        subject,
        day,
        JSON.stringify(entries.map(({ index, kind, paper }) => [index, kind, paper.arxivId])),
      ],
    );
    return true;
  });
}

/** Each followed subject's newest stored listing. */
export function listNewestHeads(sql: Sql): Promise<ListingHead[]> {
  return sql.all(
    `SELECT ${HEAD_COLUMNS} FROM followed_subjects CROSS JOIN listings
     WHERE subject = code AND day = (SELECT max(day) FROM listings WHERE subject = code)`,
  );
}

/** The days stored for any followed subject, newest first. */
export async function listStoredDays(sql: Sql): Promise<Day[]> {
  const rows = await sql.all<{ day: Day }>(
    "SELECT DISTINCT day FROM listings JOIN followed_subjects ON code = subject ORDER BY day DESC",
  );
  return rows.map(({ day }) => day);
}

/** A day's stored listings, in the order of the followed subjects. */
export async function listDayListings(sql: Sql, day: Day): Promise<(Listing & ListingHead)[]> {
  const [heads, rows] = await Promise.all([
    sql.all<ListingHead>(
      `SELECT ${HEAD_COLUMNS} FROM followed_subjects CROSS JOIN listings WHERE subject = code AND day = ? ORDER BY position`,
      [day],
    ),
    sql.all<PaperRow & { subject: string; number: number; kind: EntryKind }>(
      `SELECT subject, number, kind, ${PAPER_COLUMNS}
       FROM followed_subjects CROSS JOIN feed_entries CROSS JOIN papers USING (arxiv_id)
       WHERE subject = code AND day = ? ORDER BY number`,
      [day],
    ),
  ]);
  const entries = rows.map(({ subject, number, kind, ...paper }) => ({
    subject,
    index: number,
    kind,
    paper: paperFromRow(paper),
  }));
  return heads.map((head) => ({
    ...head,
    entries: entries.filter(({ subject }) => subject === head.subject),
  }));
}

/** The ids of the subject's last stored listing with papers before that day, in order. */
export async function listIdsBefore(sql: Sql, subject: string, day: Day): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT arxiv_id AS id FROM feed_entries
     WHERE subject = ? AND day = (SELECT max(day) FROM listings WHERE subject = ? AND day < ? AND count > 0) ORDER BY number`,
    [subject, subject, day],
  );
  return rows.map(({ id }) => id);
}

/** A paper's numbers on the last day that it was listed. */
export function listLatestNumbers(
  sql: Sql,
  arxivId: string,
): Promise<(ListingNumber & { day: Day; kind: EntryKind })[]> {
  return sql.all(
    `SELECT subject, number AS "index", day, kind FROM feed_entries JOIN followed_subjects ON code = subject
     WHERE arxiv_id = ? AND day = (SELECT max(day) FROM feed_entries WHERE arxiv_id = ?) ORDER BY position`,
    [arxivId, arxivId],
  );
}

/** Drops listings from before that day, but each followed subject's newest, and old papers that nothing refers to. */
export function pruneListings(sql: Sql, oldestKept: Day): Promise<void> {
  return sql.transaction(async (tx) => {
    const old = `day < ? AND (subject, day) NOT IN
      (SELECT subject, max(day) FROM listings JOIN followed_subjects ON code = subject GROUP BY subject)`;
    if (!(await tx.first(`SELECT 1 FROM listings WHERE ${old}`, [oldestKept]))) return;
    await tx.run(`DELETE FROM listings WHERE ${old}`, [oldestKept]);
    await tx.run(
      `DELETE FROM papers WHERE stored_at < ? AND arxiv_id NOT IN saved_papers
         AND arxiv_id NOT IN (SELECT arxiv_id FROM cached_pdfs)
         AND NOT EXISTS (SELECT 1 FROM feed_entries WHERE feed_entries.arxiv_id = papers.arxiv_id)`,
      [Date.parse(oldestKept)],
    );
  });
}
