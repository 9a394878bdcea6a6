-- Up Migration
CREATE TABLE model_explanations (
  model_id text NOT NULL REFERENCES machine_models (id) ON DELETE CASCADE,
  language text NOT NULL,
  -- SHA-256 of the prompt, which contains the catalogue entry. A row with another hash is stale.
  prompt_hash bytea NOT NULL,
  explanation jsonb NOT NULL,
  PRIMARY KEY (model_id, language)
);

-- Down Migration
DROP TABLE model_explanations;
