export const clips = [
  // An image never changes, so backups reuse the checksums taken when it was written.
  `CREATE TABLE images (
    path TEXT PRIMARY KEY NOT NULL,
    size INTEGER NOT NULL,
    crc32 INTEGER NOT NULL,
    sha256 TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE clips (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    arxiv_id TEXT NOT NULL REFERENCES papers (arxiv_id),
    version INTEGER NOT NULL,
    page_number INTEGER NOT NULL,
    page_width REAL NOT NULL,
    page_height REAL NOT NULL,
    page_image_path TEXT NOT NULL UNIQUE REFERENCES images ON UPDATE CASCADE,
    thumbnail_path TEXT NOT NULL UNIQUE REFERENCES images ON UPDATE CASCADE,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    note TEXT NOT NULL DEFAULT '',
    overlong_note TEXT,
    page_text TEXT NOT NULL
  ) STRICT`,
  "CREATE INDEX clips_by_page ON clips (arxiv_id, version, page_number)",
  "CREATE VIRTUAL TABLE clip_search USING fts5 (words, content = '', contentless_delete = 1, prefix = '1 2 3')",
];
