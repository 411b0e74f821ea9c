export const cloud = [
  `CREATE TABLE backups (
    course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    account_id TEXT NOT NULL,
    remote_version INTEGER,
    saved_revision INTEGER,
    backed_up_at TEXT,
    wanted_revision INTEGER,
    conflict_version INTEGER,
    share TEXT,
    PRIMARY KEY (course_id, account_id)
  )`,
  `CREATE TABLE uploads (
    course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    account_id TEXT NOT NULL,
    asset_id TEXT NOT NULL,
    remote_key TEXT,
    PRIMARY KEY (course_id, account_id, asset_id)
  )`,
  `CREATE TABLE course_links (
    course_id TEXT PRIMARY KEY NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    code TEXT NOT NULL UNIQUE,
    version INTEGER NOT NULL,
    source_stage_ids TEXT NOT NULL
  )`,
  `CREATE TABLE consents (
    course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    account_id TEXT NOT NULL,
    is_given INTEGER NOT NULL,
    PRIMARY KEY (course_id, account_id)
  )`,
  // A report outlives its course, which a learner may delete before the phone is back online.
  `CREATE TABLE queued_reports (
    course_id TEXT NOT NULL,
    account_id TEXT NOT NULL,
    run_id TEXT NOT NULL,
    code TEXT NOT NULL,
    report TEXT NOT NULL,
    PRIMARY KEY (account_id, run_id)
  )`,
];
