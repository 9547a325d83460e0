export const papers = [
  // The long columns come last, so that lists never read past them.
  `CREATE TABLE papers (
    arxiv_id TEXT PRIMARY KEY NOT NULL,
    version INTEGER,
    title TEXT NOT NULL,
    byline TEXT NOT NULL,
    primary_category TEXT NOT NULL,
    categories TEXT NOT NULL,
    comments TEXT,
    journal_ref TEXT,
    doi TEXT,
    has_html INTEGER,
    withdrawn_version INTEGER,
    withdrawn INTEGER AS (withdrawn_version >= version),
    submitted_at INTEGER,
    updated_at INTEGER,
    stored_at INTEGER NOT NULL,
    completed_at INTEGER,
    search_text TEXT NOT NULL,
    authors TEXT NOT NULL,
    abstract TEXT NOT NULL
  ) STRICT`,
  "CREATE INDEX papers_by_age ON papers (stored_at)",
  `CREATE TABLE opened_papers (
    arxiv_id TEXT PRIMARY KEY NOT NULL REFERENCES papers (arxiv_id) ON DELETE CASCADE
  ) STRICT`,
];
