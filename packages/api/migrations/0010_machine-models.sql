-- Up Migration
CREATE TABLE machine_models (
  id text PRIMARY KEY,
  name text NOT NULL,
  sort_index integer NOT NULL,
  -- The whole catalogue entry, as GET /models returns it.
  definition jsonb NOT NULL
);

-- Down Migration
DROP TABLE machine_models;
