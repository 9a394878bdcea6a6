-- Up Migration
-- Writers lock this row, so a user's revisions commit in ascending order.
CREATE TABLE sync_counters (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  revision integer NOT NULL DEFAULT 0,
  byte_count integer NOT NULL DEFAULT 0
);

-- The key includes user_id, so an id never addresses another user's record.
CREATE TABLE synced_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  id uuid NOT NULL,
  revision integer NOT NULL,
  change_id uuid NOT NULL,
  attempt integer NOT NULL,
  format_version integer NOT NULL,
  -- JSON, or NULL for a tombstone. jsonb would reject notes that contain NUL or a lone surrogate.
  document text,
  PRIMARY KEY (user_id, kind, id)
);
CREATE UNIQUE INDEX synced_records_revision_index ON synced_records (user_id, kind, revision);

-- Down Migration
DROP TABLE synced_records;
DROP TABLE sync_counters;
