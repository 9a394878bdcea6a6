-- Up Migration
-- The server searches a copy of the directory in memory, as the app does.
DROP FUNCTION update_hall_ngrams, update_hall_marker_version CASCADE;
DROP TABLE hall_ngrams, hall_marker_version;
DROP INDEX halls_marker_index;
ALTER TABLE halls DROP COLUMN search_text, DROP COLUMN unit_vector;
ALTER TABLE halls DROP COLUMN search_address;
DROP FUNCTION get_unit_vector;

-- No recent source names the hall.
ALTER TABLE halls ADD COLUMN is_unconfirmed boolean NOT NULL DEFAULT false;

-- Other spellings of a place or chain name: readings, Latin letters and Hangul.
CREATE TABLE name_spellings (
  name text PRIMARY KEY,
  spellings text[] NOT NULL
);

-- One row, which tells each server process that its copy is out of date. Unlike a counter, a random value does not
-- repeat after a restore from backup.
CREATE TABLE hall_directory_revision (revision uuid PRIMARY KEY);
INSERT INTO hall_directory_revision VALUES (gen_random_uuid());

CREATE FUNCTION update_hall_directory_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE hall_directory_revision SET revision = gen_random_uuid();
  RETURN NULL;
END
$$;

CREATE TRIGGER halls_revision_trigger BEFORE INSERT OR UPDATE OR DELETE ON halls
  FOR EACH STATEMENT EXECUTE FUNCTION update_hall_directory_revision();
CREATE TRIGGER hall_models_revision_trigger BEFORE INSERT OR UPDATE OR DELETE ON hall_models
  FOR EACH STATEMENT EXECUTE FUNCTION update_hall_directory_revision();
CREATE TRIGGER stations_revision_trigger BEFORE INSERT OR UPDATE OR DELETE ON stations
  FOR EACH STATEMENT EXECUTE FUNCTION update_hall_directory_revision();
CREATE TRIGGER name_spellings_revision_trigger BEFORE INSERT OR UPDATE OR DELETE ON name_spellings
  FOR EACH STATEMENT EXECUTE FUNCTION update_hall_directory_revision();

-- Down Migration
DROP FUNCTION update_hall_directory_revision CASCADE;
DROP TABLE hall_directory_revision, name_spellings;

CREATE FUNCTION get_unit_vector(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

ALTER TABLE halls DROP COLUMN is_unconfirmed, ADD COLUMN search_address text NOT NULL DEFAULT '';
UPDATE halls SET search_address = translate(lower(address), ' -', '');
ALTER TABLE halls
  ADD COLUMN search_text text GENERATED ALWAYS AS (search_name || ' ' || search_address) STORED,
  ADD COLUMN unit_vector cube GENERATED ALWAYS AS (get_unit_vector(lat, lng)) STORED;

CREATE INDEX halls_unit_vector_index ON halls USING gist (unit_vector);
CREATE INDEX halls_ngrams_index ON halls USING gin (split_into_ngrams(search_text)) WITH (fastupdate = off);
CREATE INDEX halls_address_index ON halls (address, id) INCLUDE (search_text) WHERE NOT is_closed;
CREATE INDEX halls_prefecture_index ON halls (prefecture, address, id) INCLUDE (search_text) WHERE NOT is_closed;

CREATE TABLE hall_ngrams (
  ngram text COLLATE "C" NOT NULL,
  address text COLLATE "C" NOT NULL,
  id text NOT NULL,
  prefecture text NOT NULL,
  PRIMARY KEY (ngram, address, id) INCLUDE (prefecture)
);

CREATE FUNCTION update_hall_ngrams() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (OLD.search_text, OLD.address, OLD.prefecture)
     IS NOT DISTINCT FROM (NEW.search_text, NEW.address, NEW.prefecture) THEN
    RETURN NULL;
  END IF;
  IF TG_OP <> 'INSERT' THEN
    DELETE FROM hall_ngrams
     WHERE ngram = ANY (split_into_ngrams(OLD.search_text)) AND address = OLD.address AND id = OLD.id;
  END IF;
  INSERT INTO hall_ngrams SELECT DISTINCT unnest(split_into_ngrams(NEW.search_text)), NEW.address, NEW.id, NEW.prefecture;
  RETURN NULL;
END
$$;

CREATE TRIGGER halls_update_ngrams AFTER INSERT OR UPDATE OR DELETE ON halls
FOR EACH ROW EXECUTE FUNCTION update_hall_ngrams();

INSERT INTO hall_ngrams SELECT DISTINCT unnest(split_into_ngrams(search_text)), address, id, prefecture FROM halls;

CREATE INDEX halls_marker_index ON halls (id) INCLUDE (lat, lng) WHERE NOT is_closed;

CREATE TABLE hall_marker_version (changed_at timestamptz PRIMARY KEY);
INSERT INTO hall_marker_version VALUES (now());

CREATE FUNCTION update_hall_marker_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE hall_marker_version SET changed_at = now() WHERE changed_at <> now();
  RETURN NULL;
END
$$;

CREATE TRIGGER halls_marker_existence_trigger AFTER INSERT OR DELETE ON halls
  FOR EACH ROW EXECUTE FUNCTION update_hall_marker_version();
CREATE TRIGGER halls_marker_update_trigger AFTER UPDATE ON halls
  FOR EACH ROW WHEN ((OLD.id, OLD.lat, OLD.lng, OLD.is_closed) <> (NEW.id, NEW.lat, NEW.lng, NEW.is_closed))
  EXECUTE FUNCTION update_hall_marker_version();
