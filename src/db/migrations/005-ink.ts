export const ink = [
  `CREATE TABLE ink_strokes (
    clip_id TEXT NOT NULL REFERENCES clips (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    tool TEXT NOT NULL CHECK (tool IN ('pen', 'highlighter')),
    colour TEXT NOT NULL,
    width REAL NOT NULL,
    points TEXT NOT NULL,
    PRIMARY KEY (clip_id, seq)
  ) STRICT`,
];
