export const ink = [
  // Until Done, a new stroke is marked 'added' and an erased one 'erased', so the draft can be kept or undone.
  `CREATE TABLE ink_strokes (
    clip_id TEXT NOT NULL REFERENCES clips (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    draft TEXT CHECK (draft IN ('added', 'erased')),
    tool TEXT NOT NULL CHECK (tool IN ('pen', 'highlighter')),
    colour TEXT NOT NULL,
    width REAL NOT NULL,
    points TEXT NOT NULL,
    PRIMARY KEY (clip_id, seq)
  ) STRICT`,
  `CREATE TABLE stale_thumbnails (
    clip_id TEXT PRIMARY KEY NOT NULL REFERENCES clips (id) ON DELETE CASCADE,
    revision INTEGER NOT NULL
  ) STRICT`,
];
