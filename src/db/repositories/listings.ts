import type { EntryKind, Listing } from "../../model/listing";
import type { Sql } from "../database";
import { PAPER_COLUMNS, paperFromRow, type PaperRow, saveListedPapers } from "./papers";

export function saveListing(
  sql: Sql,
  { subject, day, source, entries }: Listing,
  now: number,
): Promise<void> {
  return sql.transaction(async (tx) => {
    await saveListedPapers(
      tx,
      entries.map(({ paper }) => paper),
    );
    await tx.run("DELETE FROM listings WHERE subject = ? AND day = ?", [subject, day]);
    await tx.run("INSERT INTO listings (subject, day, source, fetched_at) VALUES (?, ?, ?, ?)", [
      subject,
      day,
      source,
      now,
    ]);
    await tx.run(
      `INSERT INTO feed_entries (subject, day, number, kind, arxiv_id)
       SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
      [
        subject,
        day,
        JSON.stringify(entries.map(({ index, kind, paper }) => [index, kind, paper.arxivId])),
      ],
    );
  });
}

export async function findNewestListing(sql: Sql, subject: string): Promise<Listing | null> {
  const listing = await sql.first<Omit<Listing, "entries">>(
    "SELECT subject, day, source FROM listings WHERE subject = ? ORDER BY day DESC LIMIT 1",
    [subject],
  );
  if (!listing) return null;
  const rows = await sql.all<PaperRow & { number: number; kind: EntryKind }>(
    `SELECT number, kind, ${PAPER_COLUMNS} FROM feed_entries JOIN papers USING (arxiv_id)
     WHERE subject = ? AND day = ? ORDER BY number`,
    [subject, listing.day],
  );
  return {
    ...listing,
    entries: rows.map(({ number, kind, ...row }) => ({
      index: number,
      kind,
      paper: paperFromRow(row),
    })),
  };
}
