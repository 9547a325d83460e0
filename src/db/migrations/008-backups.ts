export const backups = [
  `CREATE TABLE backups (
    id TEXT PRIMARY KEY NOT NULL,
    created_at INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    device_name TEXT NOT NULL,
    schema_version INTEGER NOT NULL
  ) STRICT`,
];
