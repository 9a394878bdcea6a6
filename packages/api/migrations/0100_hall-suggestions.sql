-- Up Migration
-- Holds pending suggestions only: a decision deletes the row, and with it the link to the member.
CREATE TABLE hall_suggestions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL for a hall that is not listed yet.
  hall_id text REFERENCES halls ON DELETE CASCADE,
  -- A HallChange.
  change jsonb NOT NULL,
  kind text GENERATED ALWAYS AS (change ->> 'kind') STORED,
  -- A date in Asia/Tokyo. A time could be matched against posts to identify the member.
  observed_on date NOT NULL,
  UNIQUE (user_id, hall_id, kind)
);

-- Down Migration
DROP TABLE hall_suggestions;
