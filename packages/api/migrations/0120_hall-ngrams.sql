-- Up Migration
-- The halls of each n-gram in address order. halls_ngrams_index has no order, so a search on it reads every match.
-- The columns are named as in halls, so that one condition applies to both tables.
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

-- Down Migration
DROP FUNCTION update_hall_ngrams CASCADE;
DROP TABLE hall_ngrams;
