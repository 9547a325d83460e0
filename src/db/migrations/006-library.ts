export const library = [
  `CREATE TABLE bundles (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    colour TEXT NOT NULL,
    project TEXT,
    created_at INTEGER NOT NULL,
    sort_order INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE bundle_items (
    bundle_id TEXT NOT NULL REFERENCES bundles ON DELETE CASCADE,
    arxiv_id TEXT NOT NULL REFERENCES papers (arxiv_id),
    position INTEGER NOT NULL,
    added_at INTEGER NOT NULL,
    PRIMARY KEY (bundle_id, arxiv_id)
  ) STRICT`,
  "CREATE INDEX bundle_items_by_paper ON bundle_items (arxiv_id)",
  "CREATE INDEX bundle_items_in_order ON bundle_items (bundle_id, position)",
  `CREATE TABLE read_next (
    arxiv_id TEXT PRIMARY KEY NOT NULL REFERENCES papers (arxiv_id),
    position INTEGER NOT NULL,
    added_at INTEGER NOT NULL,
    done INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `CREATE VIEW saved_papers AS
    SELECT arxiv_id FROM clips UNION SELECT arxiv_id FROM bundle_items UNION SELECT arxiv_id FROM read_next`,
];
