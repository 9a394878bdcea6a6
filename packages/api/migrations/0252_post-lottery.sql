-- Up Migration
-- A LotteryResult.
ALTER TABLE posts ADD COLUMN lottery jsonb;

-- Down Migration
ALTER TABLE posts DROP COLUMN lottery;
