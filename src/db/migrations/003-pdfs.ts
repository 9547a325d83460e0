export const pdfs = [
  `CREATE TABLE cached_pdfs (
    arxiv_id TEXT NOT NULL,
    version INTEGER NOT NULL,
    path TEXT NOT NULL,
    size INTEGER NOT NULL,
    used_at INTEGER NOT NULL,
    PRIMARY KEY (arxiv_id, version)
  ) STRICT`,
];
