-- Up Migration
-- Set by the catalogue import. While it is NULL in every row, the catalogue has no version and no app downloads it.
ALTER TABLE machine_models ADD COLUMN definition_hash text;

-- Converts the entries to the current format, so that the server can read them before the next import.
UPDATE machine_models SET definition = '{"installedUnitCount": 0}' || definition;

UPDATE machine_models
   SET definition = (definition - 'settingHints') || jsonb_build_object(
         'ceilings', '[]'::jsonb,
         'hintGroups', coalesce(
           (SELECT jsonb_build_array(jsonb_build_object(
                     'id', 'hints', 'kind', 'other', 'nameJa', '設定示唆', 'hasRates', false,
                     'options', jsonb_agg(jsonb_build_object(
                       'id', hint->'id', 'settingHintId', hint->'id', 'nameJa', hint->'labelJa',
                       'meaning', 'confirms', 'allowedSettings', hint->'allowedSettings'))))
              FROM jsonb_array_elements(definition->'settingHints') AS hint
            HAVING count(*) > 0),
           '[]'))
 WHERE definition ? 'settingHints';

-- Down Migration
-- The earlier version's import restores its format.
ALTER TABLE machine_models DROP COLUMN definition_hash;
