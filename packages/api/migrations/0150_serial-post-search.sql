-- Up Migration
-- On a large table the planner would read the search index in parallel, and starting the workers takes several
-- times as long as the search itself.
ALTER FUNCTION create_post_lexemes PARALLEL RESTRICTED;

-- Down Migration
ALTER FUNCTION create_post_lexemes PARALLEL SAFE;
