-- Up Migration
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  -- The feed's order and cursor.
  sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  -- normalizeSearchText(text)
  search_text text NOT NULL,
  -- In display order. media.post_id decides who may read a file.
  media_ids uuid[] NOT NULL DEFAULT '{}',
  hall_id text REFERENCES halls ON DELETE SET NULL,
  -- A copy of halls.search_name, so that one index serves a search. The triggers below keep it current.
  hall_search_name text NOT NULL,
  model_id text REFERENCES machine_models ON DELETE SET NULL,
  tag text NOT NULL,
  play_report jsonb,
  like_count integer NOT NULL DEFAULT 0,
  reply_count integer NOT NULL DEFAULT 0,
  state text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'reported', 'hidden')),
  created_at timestamptz NOT NULL
);
CREATE INDEX posts_author_index ON posts (author_id, sequence);
CREATE INDEX posts_hall_index ON posts (hall_id, sequence) WHERE hall_id IS NOT NULL;
CREATE INDEX posts_model_index ON posts (model_id, sequence) WHERE model_id IS NOT NULL;
CREATE INDEX posts_tag_index ON posts (tag, sequence);

CREATE FUNCTION copy_hall_search_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.hall_search_name := coalesce((SELECT search_name FROM halls WHERE id = NEW.hall_id), '');
  RETURN NEW;
END
$$;
CREATE TRIGGER posts_hall_trigger BEFORE INSERT OR UPDATE OF hall_id ON posts
  FOR EACH ROW EXECUTE FUNCTION copy_hall_search_name();

CREATE FUNCTION propagate_hall_search_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET hall_search_name = NEW.search_name WHERE hall_id = NEW.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER halls_search_name_trigger AFTER UPDATE OF search_name ON halls
  FOR EACH ROW WHEN (OLD.search_name <> NEW.search_name) EXECUTE FUNCTION propagate_hall_search_name();

-- The lexemes are the unigrams and bigrams of both texts, and 'model:<id>'. The subquery prevents
-- inlining, so the planner uses this COST: enough to prefer the index, too little to trigger JIT compilation.
CREATE FUNCTION create_post_lexemes(search_text text, hall_search_name text, model_id text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 200
RETURN (
  SELECT array_to_tsvector(
    split_into_ngrams(search_text || ' ' || hall_search_name) || array_remove(ARRAY['model:' || model_id], NULL))
);
-- Every search would have to scan the pending list that fastupdate keeps.
CREATE INDEX posts_search_index ON posts USING gin (create_post_lexemes(search_text, hall_search_name, model_id))
  WITH (fastupdate = off);

CREATE TABLE post_likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX post_likes_user_index ON post_likes (user_id);

CREATE TABLE replies (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  state text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'reported', 'hidden')),
  created_at timestamptz NOT NULL
);
CREATE INDEX replies_post_index ON replies (post_id, sequence);
CREATE INDEX replies_author_index ON replies (author_id);

-- A row outlives its owner and its post until its files have been removed.
CREATE TABLE media (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  post_id uuid REFERENCES posts ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX media_owner_index ON media (owner_id);
CREATE INDEX media_post_index ON media (post_id);

CREATE TABLE user_blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX user_blocks_blocked_index ON user_blocks (blocked_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  -- Null when the post itself is reported.
  reply_id uuid REFERENCES replies ON DELETE CASCADE,
  -- A report outlives its reporter, so that the content it hid stays in the moderators' queue.
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX reports_reporter_index ON reports (reporter_id, post_id, coalesce(reply_id::text, ''));
CREATE INDEX reports_post_index ON reports (post_id);
CREATE INDEX reports_reply_index ON reports (reply_id) WHERE reply_id IS NOT NULL;
CREATE INDEX reports_open_index ON reports (sequence) WHERE status = 'open';

-- Down Migration
DROP TABLE reports, user_blocks, media, replies, post_likes, posts;
DROP FUNCTION create_post_lexemes;
