-- Up Migration
CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A PushMessage.
  message jsonb NOT NULL,
  -- A reply's text and author are not copied, so that hiding, blocking and deleting apply here too.
  reply_id uuid REFERENCES replies ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX notifications_user_index ON notifications (user_id, id);
CREATE INDEX notifications_reply_index ON notifications (reply_id) WHERE reply_id IS NOT NULL;
CREATE INDEX notifications_expires_at_index ON notifications (expires_at);

ALTER TABLE users ADD COLUMN last_read_notification_id bigint NOT NULL DEFAULT 0;

-- Down Migration
ALTER TABLE users DROP COLUMN last_read_notification_id;
DROP TABLE notifications;
