-- Up Migration
-- ObservationKeys. A date alone sorts before every suggestion of that date.
ALTER TABLE halls ADD COLUMN observation_keys jsonb NOT NULL DEFAULT '{}';
UPDATE halls
   SET observation_keys = confirmation_dates || coalesce(
         (SELECT jsonb_strip_nulls(jsonb_object_agg('model:' || model_name, confirmation_dates -> 'installedModels'))
            FROM hall_models
           WHERE hall_id = halls.id),
         '{}')
 WHERE confirmation_dates <> '{}';

-- A decided suggestion stays until expires_at, so that its member can see the decision.
ALTER TABLE hall_suggestions
  DROP CONSTRAINT hall_suggestions_user_id_hall_id_kind_key,
  ADD COLUMN status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  ADD COLUMN expires_at timestamptz,
  ADD CONSTRAINT hall_suggestions_expiry_check CHECK ((status = 'pending') = (expires_at IS NULL));

CREATE UNIQUE INDEX hall_suggestions_pending_kind_index ON hall_suggestions (user_id, hall_id, kind)
  WHERE status = 'pending' AND kind NOT IN ('installedModels', 'machineCounts');
CREATE INDEX hall_suggestions_queue_index ON hall_suggestions (id) WHERE status = 'pending';
CREATE INDEX hall_suggestions_user_index ON hall_suggestions (user_id, id);
CREATE INDEX hall_suggestions_expires_at_index ON hall_suggestions (expires_at);

-- The list that the member saw was not recorded. Only a list from before the suggestion can have been it.
UPDATE hall_suggestions
   SET change = change || jsonb_build_object('baseModels', ARRAY(
         SELECT jsonb_build_object('modelId', model_id, 'modelName', model_name, 'units', units)
           FROM hall_models JOIN halls ON halls.id = hall_models.hall_id
          WHERE halls.id = hall_suggestions.hall_id
            AND coalesce((confirmation_dates ->> 'installedModels')::date <= observed_on, true)))
 WHERE kind = 'installedModels';

-- Down Migration
DELETE FROM hall_suggestions
 WHERE status <> 'pending'
    OR EXISTS (SELECT FROM hall_suggestions AS later
                WHERE (later.user_id, later.hall_id, later.kind, later.status)
                    = (hall_suggestions.user_id, hall_suggestions.hall_id, hall_suggestions.kind, 'pending')
                  AND later.id > hall_suggestions.id);
DROP INDEX hall_suggestions_user_index;
ALTER TABLE hall_suggestions DROP COLUMN status, DROP COLUMN expires_at, ADD UNIQUE (user_id, hall_id, kind);
ALTER TABLE halls DROP COLUMN observation_keys;
