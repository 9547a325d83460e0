export const papers = [
  `CREATE TABLE papers (
    arxiv_id TEXT PRIMARY KEY NOT NULL,
    version INTEGER,
    title TEXT NOT NULL,
    primary_category TEXT NOT NULL,
    categories TEXT NOT NULL,
    comments TEXT,
    journal_ref TEXT,
    doi TEXT,
    has_html INTEGER,
    withdrawn INTEGER NOT NULL DEFAULT 0,
    submitted_at INTEGER,
    updated_at INTEGER,
    opened_at INTEGER,
    authors TEXT NOT NULL,
    abstract TEXT NOT NULL
  ) STRICT`,
];
