export const progress = [
  `CREATE TABLE progress (
    course_id TEXT PRIMARY KEY NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    fraction REAL NOT NULL,
    run TEXT NOT NULL
  )`,
];
