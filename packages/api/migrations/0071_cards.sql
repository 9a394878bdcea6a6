-- Up Migration
-- series, name, description and title hold one text per language.
CREATE TABLE card_packs (
  id text PRIMARY KEY,
  series jsonb NOT NULL,
  stock_total integer NOT NULL,
  stock_left integer NOT NULL CHECK (stock_left BETWEEN 0 AND stock_total),
  cards_per_pack integer NOT NULL CHECK (cards_per_pack > 0),
  rarity_percents jsonb NOT NULL,
  sort_index integer GENERATED ALWAYS AS IDENTITY
);

CREATE TABLE cards (
  id text PRIMARY KEY,
  pack_id text NOT NULL REFERENCES card_packs,
  number integer NOT NULL,
  name jsonb NOT NULL,
  description jsonb NOT NULL,
  rarity text NOT NULL CHECK (rarity IN ('N', 'R', 'SR')),
  -- WebP.
  image bytea NOT NULL,
  image_hash text GENERATED ALWAYS AS (left(md5(image), 12)) STORED
);
CREATE INDEX cards_pack_id_index ON cards (pack_id);

CREATE TABLE checkins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  hall_id text NOT NULL REFERENCES halls ON DELETE CASCADE,
  at timestamptz NOT NULL,
  tokyo_date date NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision NOT NULL,
  UNIQUE (user_id, tokyo_date, hall_id)
);

CREATE TABLE missions (
  id text PRIMARY KEY,
  title jsonb NOT NULL,
  kind text NOT NULL CHECK (kind IN ('visit', 'checkinCount', 'postAtHall')),
  target integer NOT NULL CHECK (target > 0),
  hall_id text REFERENCES halls,
  starts_at timestamptz NOT NULL,
  -- Exclusive.
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  reward_pack_id text NOT NULL REFERENCES card_packs
);
CREATE INDEX missions_ends_at_index ON missions (ends_at);

-- What a mission has counted, so that nothing counts twice. event_key is the id of a hall, a check-in or a post.
CREATE TABLE mission_events (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mission_id text NOT NULL REFERENCES missions ON DELETE CASCADE,
  event_key text NOT NULL,
  PRIMARY KEY (user_id, mission_id, event_key)
);

CREATE TABLE mission_progress (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mission_id text NOT NULL REFERENCES missions ON DELETE CASCADE,
  count integer NOT NULL CHECK (count > 0),
  state text NOT NULL CHECK (state IN ('inProgress', 'done', 'claimed')),
  PRIMARY KEY (user_id, mission_id)
);

CREATE TABLE owned_packs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mission_id text REFERENCES missions ON DELETE SET NULL,
  pack_id text NOT NULL REFERENCES card_packs,
  claimed_at timestamptz NOT NULL,
  opened_at timestamptz,
  UNIQUE (user_id, mission_id)
);

CREATE TABLE owned_cards (
  owned_pack_id uuid NOT NULL REFERENCES owned_packs ON DELETE CASCADE,
  draw_index integer NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  card_id text NOT NULL REFERENCES cards,
  obtained_at timestamptz NOT NULL,
  -- True for the member's first copy of the card.
  is_new boolean NOT NULL,
  PRIMARY KEY (owned_pack_id, draw_index)
);
CREATE INDEX owned_cards_user_id_index ON owned_cards (user_id, card_id);

-- Down Migration
DROP TABLE owned_cards, owned_packs, mission_progress, mission_events, missions, checkins, cards, card_packs;
