-- Up Migration
CREATE TABLE rate_limits (
  scope text NOT NULL,
  subject_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  request_count integer NOT NULL,
  PRIMARY KEY (scope, subject_hash, expires_at)
);

-- Down Migration
DROP TABLE rate_limits;
