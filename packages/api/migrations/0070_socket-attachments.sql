-- Up Migration
-- The Socket.IO adapter passes events above NOTIFY's 8,000-byte limit through this table and deletes old rows.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);

-- Down Migration
DROP TABLE socket_io_attachments;
