-- Up Migration
-- The latest { changeId, attempt } pairs that another change replaced. They identify a retry whose response was lost.
ALTER TABLE synced_records ADD COLUMN replaced_changes jsonb NOT NULL DEFAULT '[]';

-- Down Migration
ALTER TABLE synced_records DROP COLUMN replaced_changes;
