import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTables implements MigrationInterface {
  // TypeORM orders migrations by the timestamp that ends their name.
  name = 'CreateTables1799280000000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        email text NOT NULL UNIQUE,
        phone text,
        unconfirmed_phone text,
        created_at timestamptz NOT NULL
      );

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (user_id);

      CREATE TABLE one_time_codes (
        purpose_hash text PRIMARY KEY,
        salt bytea NOT NULL,
        code_hash bytea NOT NULL,
        tries integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE rate_counts (
        key text PRIMARY KEY,
        points integer NOT NULL,
        expire bigint
      );

      CREATE TABLE course_versions (
        owner_id uuid REFERENCES users ON DELETE CASCADE,
        course_id uuid,
        version integer NOT NULL,
        PRIMARY KEY (owner_id, course_id)
      );

      CREATE TABLE backups (
        owner_id uuid REFERENCES users ON DELETE CASCADE,
        course_id uuid,
        version integer NOT NULL,
        digest text NOT NULL,
        summary text NOT NULL,
        asset_ids uuid[] NOT NULL,
        json_bytes integer NOT NULL,
        document bytea NOT NULL,
        published_stages text,
        saved_at timestamptz NOT NULL,
        PRIMARY KEY (owner_id, course_id)
      );

      CREATE TABLE media_files (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        sha256 text NOT NULL,
        bytes integer NOT NULL,
        received integer NOT NULL,
        unused_since timestamptz,
        awaits_backup boolean NOT NULL,
        UNIQUE (owner_id, sha256, bytes)
      );
      CREATE INDEX ON media_files (unused_since);

      CREATE TABLE media_pieces (
        key uuid PRIMARY KEY,
        owner_id uuid REFERENCES users ON DELETE SET NULL,
        file_id uuid REFERENCES media_files ON DELETE SET NULL,
        start integer NOT NULL,
        bytes integer NOT NULL,
        writing_since timestamptz
      );
      CREATE INDEX ON media_pieces (owner_id);
      CREATE INDEX ON media_pieces (file_id);

      CREATE TABLE assets (
        owner_id uuid,
        id uuid,
        file_id uuid NOT NULL REFERENCES media_files ON DELETE CASCADE,
        mime text NOT NULL,
        PRIMARY KEY (owner_id, id)
      );
      CREATE INDEX ON assets (file_id);

      CREATE TABLE share_links (
        code text PRIMARY KEY,
        created_at timestamptz NOT NULL
      );

      CREATE TABLE snapshots (
        code text PRIMARY KEY,
        owner_id uuid NOT NULL,
        course_id uuid NOT NULL,
        version integer NOT NULL,
        asset_ids uuid[] NOT NULL,
        document bytea NOT NULL,
        UNIQUE (owner_id, course_id),
        FOREIGN KEY (owner_id, course_id) REFERENCES backups ON DELETE CASCADE
      );

      -- The documents are gzipped already, so PostgreSQL need not try to compress them.
      ALTER TABLE backups ALTER document SET STORAGE EXTERNAL;
      ALTER TABLE snapshots ALTER document SET STORAGE EXTERNAL;

      CREATE TABLE runs (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL,
        course_id uuid NOT NULL,
        learner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        version integer NOT NULL,
        started_at timestamptz NOT NULL,
        finished_at timestamptz,
        active_ms integer NOT NULL,
        "right" integer NOT NULL,
        asked integer NOT NULL,
        stage_ids uuid[] NOT NULL,
        stage_active_ms integer[] NOT NULL,
        stage_wrong_taps integer[] NOT NULL,
        FOREIGN KEY (owner_id, course_id) REFERENCES backups ON DELETE CASCADE
      );
      CREATE INDEX ON runs (owner_id, course_id, started_at, id);
      CREATE INDEX ON runs (learner_id);

      CREATE TABLE ai_jobs (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        topic text NOT NULL,
        level text NOT NULL,
        lessons integer NOT NULL,
        stages_per_lesson integer NOT NULL,
        status text NOT NULL,
        error text,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON ai_jobs (user_id, created_at);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE ai_jobs, runs, snapshots, share_links, assets, media_pieces, media_files,
        backups, course_versions, rate_counts, one_time_codes, sessions, users
    `);
  }
}
