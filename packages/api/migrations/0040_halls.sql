-- Up Migration
CREATE EXTENSION IF NOT EXISTS cube;

-- The chord between two unit vectors grows with their great-circle distance, so both give the same order.
CREATE FUNCTION get_unit_vector(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

-- Unigrams and bigrams: pg_trgm cannot index the one- and two-character terms that are common in Japanese.
CREATE FUNCTION split_into_ngrams(search_text text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000
RETURN ARRAY(
  SELECT substr(search_text, start_index, ngram_length)
    FROM generate_series(1, length(search_text)) AS start_index, generate_series(1, 2) AS ngram_length
);

CREATE TABLE halls (
  id text PRIMARY KEY,
  name text NOT NULL,
  prefecture text NOT NULL,
  -- Starts with the prefecture.
  address text COLLATE "C" NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  -- HH:MM in Asia/Tokyo. NULL means unknown, as it does for the counts.
  open_time text CHECK (open_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  close_time text CHECK (close_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  slot_count integer CHECK (slot_count >= 0),
  pachinko_count integer CHECK (pachinko_count >= 0),
  is_location_approximate boolean NOT NULL DEFAULT false,
  is_closed boolean NOT NULL DEFAULT false,
  -- ConfirmationDates: the observation date of each approved fact. Imports keep these facts.
  confirmation_dates jsonb NOT NULL DEFAULT '{}',
  source text,
  -- normalizeSearchText of name and of address.
  search_name text NOT NULL,
  search_address text NOT NULL DEFAULT '',
  search_text text GENERATED ALWAYS AS (search_name || ' ' || search_address) STORED,
  unit_vector cube GENERATED ALWAYS AS (get_unit_vector(lat, lng)) STORED
);

CREATE INDEX halls_unit_vector_index ON halls USING gist (unit_vector);
CREATE INDEX halls_ngrams_index ON halls USING gin (split_into_ngrams(search_text)) WITH (fastupdate = off);
CREATE INDEX halls_address_index ON halls (address, id) INCLUDE (search_text) WHERE NOT is_closed;
CREATE INDEX halls_prefecture_index ON halls (prefecture, address, id) INCLUDE (search_text) WHERE NOT is_closed;

CREATE TABLE hall_models (
  hall_id text NOT NULL REFERENCES halls ON DELETE CASCADE,
  -- NULL for a machine that is not in the catalogue.
  model_id text REFERENCES machine_models ON DELETE SET NULL,
  model_name text NOT NULL,
  units integer CHECK (units > 0),
  PRIMARY KEY (hall_id, model_name),
  UNIQUE (model_id, hall_id)
);

-- Down Migration
DROP TABLE hall_models, halls;
DROP FUNCTION split_into_ngrams, get_unit_vector;
