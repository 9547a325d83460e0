export const pdfs = [
  `CREATE TABLE cached_pdfs (
    arxiv_id TEXT NOT NULL,
    version INTEGER NOT NULL,
    path TEXT NOT NULL,
    size INTEGER NOT NULL,
    page_count INTEGER NOT NULL,
    cached_at INTEGER NOT NULL,
    PRIMARY KEY (arxiv_id, version)
  ) STRICT`,
  `CREATE TABLE last_pages (
    arxiv_id TEXT NOT NULL,
    version INTEGER NOT NULL,
    page INTEGER NOT NULL,
    read_at INTEGER NOT NULL,
    PRIMARY KEY (arxiv_id, version)
  ) STRICT`,
  "CREATE TABLE loose_files (path TEXT PRIMARY KEY NOT NULL) STRICT",
];
