const AUTHOR = "inspire_id TEXT NOT NULL REFERENCES authors ON UPDATE CASCADE ON DELETE CASCADE";

export const citations = [
  `CREATE TABLE authors (
    inspire_id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    bai TEXT,
    institution TEXT
  ) STRICT`,
  `CREATE TABLE tracked_profiles (
    ${AUTHOR},
    kind TEXT NOT NULL CHECK (kind IN ('profile', 'watch')),
    added_at INTEGER NOT NULL,
    PRIMARY KEY (inspire_id, kind)
  ) STRICT`,
  `CREATE TABLE citation_snapshots (
    ${AUTHOR},
    taken_at INTEGER NOT NULL,
    total_citations INTEGER NOT NULL,
    paper_citations TEXT NOT NULL,
    PRIMARY KEY (inspire_id, taken_at)
  ) STRICT`,
  `CREATE TABLE author_papers (
    ${AUTHOR},
    role TEXT NOT NULL CHECK (role IN ('citing', 'own')),
    recid TEXT NOT NULL,
    title TEXT NOT NULL,
    byline TEXT NOT NULL,
    arxiv_id TEXT,
    added_at INTEGER NOT NULL,
    seen_at INTEGER NOT NULL,
    PRIMARY KEY (inspire_id, role, recid)
  ) STRICT`,
  `CREATE TABLE inspire_bibtex (
    arxiv_id TEXT PRIMARY KEY NOT NULL REFERENCES papers (arxiv_id) ON DELETE CASCADE,
    entry TEXT NOT NULL
  ) STRICT`,
];
