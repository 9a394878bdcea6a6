-- Up Migration
CREATE INDEX halls_marker_index ON halls (id) INCLUDE (lat, lng) WHERE NOT is_closed;

-- One row: the start time of the last transaction that changed a marker. Unlike a counter, it does not repeat after
-- a restore from backup. It is compared only for equality, since transactions can commit in another order.
CREATE TABLE hall_marker_version (changed_at timestamptz PRIMARY KEY);
INSERT INTO hall_marker_version VALUES (now());

-- now() is constant within a transaction, so an import writes the row once.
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

-- Down Migration
DROP FUNCTION update_hall_marker_version CASCADE;
DROP TABLE hall_marker_version;
DROP INDEX halls_marker_index;
