-- Up Migration
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- Without tag here, a search with a tag reads every entry of that tag from posts_tag_index.
-- The old index is dropped last, so that the build blocks no reader.
CREATE INDEX posts_search_tag_index ON posts
  USING gin (create_post_lexemes(search_text, hall_search_name, model_id), tag) WITH (fastupdate = off);
DROP INDEX posts_search_index;
ALTER INDEX posts_search_tag_index RENAME TO posts_search_index;

-- Down Migration
DROP INDEX posts_search_index;
CREATE INDEX posts_search_index ON posts USING gin (create_post_lexemes(search_text, hall_search_name, model_id))
  WITH (fastupdate = off);
