-- Up Migration
CREATE TABLE ai_reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  task text NOT NULL,
  reason text NOT NULL,
  text text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE UNIQUE INDEX ai_reports_answer_key ON ai_reports (task, reason, md5(text));

-- Down Migration
DROP TABLE ai_reports;
