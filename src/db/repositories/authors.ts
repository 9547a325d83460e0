import type { Author, TrackingKind } from "../../model/citations";
import { requireRoom } from "../../model/freeLimits";
import type { Sql } from "../database";

const COLUMNS = "inspire_id AS inspireId, name, bai, institution";

/** Every tracked author once, with the time of their last snapshot. */
export function listAuthors(sql: Sql): Promise<(Author & { lastTakenAt: number | null })[]> {
  return sql.all(
    `SELECT ${COLUMNS}, (SELECT max(taken_at) FROM citation_snapshots WHERE inspire_id = authors.inspire_id) AS lastTakenAt
     FROM authors ORDER BY rowid`,
  );
}

export function listTrackings(sql: Sql): Promise<{ inspireId: string; kind: TrackingKind }[]> {
  return sql.all("SELECT inspire_id AS inspireId, kind FROM tracked_profiles");
}

export function trackAuthor(
  sql: Sql,
  { inspireId, name, bai, institution }: Author,
  kind: TrackingKind,
  subscribed: boolean,
  now: number,
): Promise<void> {
  return sql.transaction(async (tx) => {
    const tracked = (await listTrackings(tx)).filter((tracking) => tracking.kind === kind);
    if (tracked.some((tracking) => tracking.inspireId === inspireId)) return;
    requireRoom(kind === "profile" ? "profiles" : "watched authors", tracked.length, subscribed);
    await tx.run(
      "INSERT OR IGNORE INTO authors (inspire_id, name, bai, institution) VALUES (?, ?, ?, ?)",
      [inspireId, name, bai, institution],
    );
    await tx.run("INSERT INTO tracked_profiles (inspire_id, kind, added_at) VALUES (?, ?, ?)", [
      inspireId,
      kind,
      now,
    ]);
  });
}

/** An author's history goes with the last list that holds them. */
export function untrackAuthor(sql: Sql, inspireId: string, kind: TrackingKind): Promise<void> {
  return sql.transaction(async (tx) => {
    await tx.run("DELETE FROM tracked_profiles WHERE inspire_id = ? AND kind = ?", [
      inspireId,
      kind,
    ]);
    await tx.run(
      "DELETE FROM authors WHERE inspire_id NOT IN (SELECT inspire_id FROM tracked_profiles)",
    );
  });
}

/** Stores INSPIRE's present record of an author. After a merge it has another id, and the history moves to that. */
export function renewAuthor(
  sql: Sql,
  knownId: string,
  { inspireId, name, bai, institution }: Author,
): Promise<void> {
  return sql.transaction(async (tx) => {
    const alreadyTracked =
      inspireId !== knownId &&
      (await tx.first("SELECT 1 FROM authors WHERE inspire_id = ?", [inspireId]));
    if (!alreadyTracked) {
      return tx.run(
        "UPDATE authors SET inspire_id = ?, name = ?, bai = ?, institution = ? WHERE inspire_id = ?",
        [inspireId, name, bai, institution, knownId],
      );
    }
    await tx.run("UPDATE OR IGNORE tracked_profiles SET inspire_id = ? WHERE inspire_id = ?", [
      inspireId,
      knownId,
    ]);
    await tx.run("DELETE FROM authors WHERE inspire_id = ?", [knownId]);
  });
}
