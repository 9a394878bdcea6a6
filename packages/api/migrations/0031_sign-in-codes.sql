-- Up Migration
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE sign_in_codes;
