export const listings = [
  `CREATE TABLE followed_subjects (
    code TEXT PRIMARY KEY NOT NULL,
    position INTEGER NOT NULL,
    followed_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE listings (
    subject TEXT NOT NULL,
    day TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('new', 'catchup', 'rss')),
    count INTEGER NOT NULL,
    fetched_at INTEGER NOT NULL,
    PRIMARY KEY (subject, day)
  ) STRICT`,
  `CREATE TABLE feed_entries (
    subject TEXT NOT NULL,
    day TEXT NOT NULL,
    number INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('new', 'cross', 'replacement')),
    arxiv_id TEXT NOT NULL REFERENCES papers (arxiv_id),
    PRIMARY KEY (subject, day, number),
    FOREIGN KEY (subject, day) REFERENCES listings ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX feed_entries_by_paper ON feed_entries (arxiv_id)",
  "CREATE TABLE read_days (day TEXT PRIMARY KEY NOT NULL) STRICT",
];
