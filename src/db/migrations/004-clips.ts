export const clips = [
  `CREATE TABLE clips (
    id TEXT PRIMARY KEY NOT NULL,
    arxiv_id TEXT NOT NULL REFERENCES papers (arxiv_id),
    version INTEGER NOT NULL,
    page_number INTEGER NOT NULL,
    page_width REAL NOT NULL,
    page_height REAL NOT NULL,
    page_image_path TEXT NOT NULL,
    thumbnail_path TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    note TEXT NOT NULL DEFAULT '',
    page_text TEXT NOT NULL
  ) STRICT`,
  "CREATE INDEX clips_by_page ON clips (arxiv_id, version, page_number)",
  "CREATE INDEX clips_by_age ON clips (created_at)",
];
