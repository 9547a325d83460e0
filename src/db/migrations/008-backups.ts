export const backups = [
  // What each backup's record in the user's account still needs. `record` is null when it is to be deleted.
  `CREATE TABLE pending_records (
    uid TEXT NOT NULL,
    backup_id TEXT NOT NULL,
    record TEXT,
    refusal TEXT,
    PRIMARY KEY (uid, backup_id)
  ) STRICT`,
  `CREATE TABLE backups (
    id TEXT PRIMARY KEY NOT NULL,
    digest TEXT NOT NULL,
    uid TEXT
  ) STRICT`,
];
