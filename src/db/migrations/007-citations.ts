export const citations = [
  `CREATE TABLE tracked_profiles (
    inspire_id TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('profile', 'watch')),
    name TEXT NOT NULL,
    added_at INTEGER NOT NULL,
    PRIMARY KEY (inspire_id, kind)
  ) STRICT`,
  `CREATE TABLE citation_snapshots (
    inspire_id TEXT NOT NULL,
    taken_at INTEGER NOT NULL,
    total_citations INTEGER NOT NULL,
    paper_citations TEXT NOT NULL,
    PRIMARY KEY (inspire_id, taken_at)
  ) STRICT`,
];
