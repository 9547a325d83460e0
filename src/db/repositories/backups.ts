import type { Backup } from "../../model/backup";
import type { Sql } from "../database";

/** Notes a new backup. Made while signed in, its record becomes pending for that user. */
export function insertBackup(
  sql: Sql,
  backup: Backup,
  digest: string,
  uid: string | null,
): Promise<void> {
  return sql.transaction(async (tx) => {
    await tx.run("INSERT INTO backups (id, digest, uid) VALUES (?, ?, ?)", [
      backup.id,
      digest,
      uid,
    ]);
    if (uid)
      await tx.run("INSERT INTO pending_records (uid, backup_id, record) VALUES (?, ?, ?)", [
        uid,
        backup.id,
        JSON.stringify(backup),
      ]);
  });
}

/** Forgets a backup, and has its record deleted: for the user who made it, or if that is not known for this one. */
export function deleteBackup(sql: Sql, id: string, currentUid: string | null): Promise<void> {
  return sql.transaction(async (tx) => {
    const { uid } = (await tx.first<{ uid: string | null }>(
      "SELECT uid FROM backups WHERE id = ?",
      [id],
    )) ?? { uid: currentUid };
    if (uid) await tx.run("REPLACE INTO pending_records (uid, backup_id) VALUES (?, ?)", [uid, id]);
    await tx.run("DELETE FROM backups WHERE id = ?", [id]);
  });
}

/** The backups that this install made, the last made first. */
export function listOwnBackups(sql: Sql): Promise<{ id: string; digest: string }[]> {
  return sql.all("SELECT id, digest FROM backups ORDER BY rowid DESC");
}

type PendingRecord = { backupId: string; record: Backup | null; refusal: string | null };

export async function listPendingRecords(sql: Sql, uid: string): Promise<PendingRecord[]> {
  const rows = await sql.all<Omit<PendingRecord, "record"> & { record: string | null }>(
    "SELECT backup_id AS backupId, record, refusal FROM pending_records WHERE uid = ? ORDER BY rowid",
    [uid],
  );
  return rows.map((row) => ({ ...row, record: JSON.parse(row.record ?? "null") }));
}

/** Clears what was sent, or notes why the server refused it. A deletion asked for meanwhile stays pending. */
export function settlePendingRecord(
  sql: Sql,
  uid: string,
  { backupId, record }: PendingRecord,
  refusal: string | null,
): Promise<void> {
  const sent = `uid = ? AND backup_id = ? AND record IS ${record ? "NOT NULL" : "NULL"}`;
  if (refusal)
    return sql.run(`UPDATE pending_records SET refusal = ? WHERE ${sent}`, [
      refusal,
      uid,
      backupId,
    ]);
  return sql.run(`DELETE FROM pending_records WHERE ${sent}`, [uid, backupId]);
}

export async function forgetAccount(sql: Sql, uid: string): Promise<void> {
  await sql.run("DELETE FROM pending_records WHERE uid = ?", [uid]);
  await sql.run("UPDATE backups SET uid = NULL WHERE uid = ?", [uid]);
}
