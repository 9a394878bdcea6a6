-- Up Migration
-- A token outlives its account until it expires, so that the member's other devices learn of the deletion.
ALTER TABLE auth_tokens
  ALTER COLUMN user_id DROP NOT NULL,
  DROP CONSTRAINT auth_tokens_user_id_fkey,
  ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE SET NULL;

-- Down Migration
DELETE FROM auth_tokens WHERE user_id IS NULL;
ALTER TABLE auth_tokens
  ALTER COLUMN user_id SET NOT NULL,
  DROP CONSTRAINT auth_tokens_user_id_fkey,
  ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE;
