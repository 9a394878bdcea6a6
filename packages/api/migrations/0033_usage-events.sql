-- Up Migration
-- Events are not linked to accounts.
CREATE TABLE usage_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  device_id uuid NOT NULL,
  platform text NOT NULL,
  app_version text NOT NULL,
  type text NOT NULL,
  name text NOT NULL,
  stack text,
  occurred_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX usage_events_expires_at_index ON usage_events (expires_at);

-- Down Migration
DROP TABLE usage_events;
