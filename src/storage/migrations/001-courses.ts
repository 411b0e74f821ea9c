export const courses = [
  `CREATE TABLE courses (
    id TEXT PRIMARY KEY NOT NULL,
    access TEXT NOT NULL,
    title TEXT NOT NULL DEFAULT '',
    description TEXT NOT NULL DEFAULT '',
    cover_asset_id TEXT,
    source TEXT NOT NULL DEFAULT 'manual',
    created_at TEXT NOT NULL DEFAULT '',
    updated_at TEXT NOT NULL DEFAULT '',
    revision INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE lessons (
    course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    position INTEGER NOT NULL,
    title TEXT NOT NULL,
    alignment TEXT,
    PRIMARY KEY (course_id, id)
  )`,
  // The document comes last, so that reading the columns before it leaves it on disk.
  `CREATE TABLE stages (
    course_id TEXT NOT NULL,
    id TEXT NOT NULL,
    lesson_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    title TEXT NOT NULL,
    element_count INTEGER NOT NULL,
    trigger_count INTEGER NOT NULL,
    jump_targets TEXT NOT NULL,
    asset_ids TEXT NOT NULL,
    document TEXT NOT NULL,
    PRIMARY KEY (course_id, id),
    FOREIGN KEY (course_id, lesson_id) REFERENCES lessons (course_id, id)
      ON DELETE CASCADE ON UPDATE CASCADE
  )`,
  'CREATE INDEX stage_outline ON stages (course_id, lesson_id, position, id, title)',
  `CREATE TABLE assets (
    course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    file_name TEXT NOT NULL,
    mime TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    sha256 TEXT,
    status TEXT NOT NULL,
    created_at TEXT NOT NULL,
    PRIMARY KEY (course_id, id)
  )`,
];
