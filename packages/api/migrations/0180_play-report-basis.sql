-- Up Migration
-- A report keeps its probs. Its verdict is the one that getVerdict derived from them for display.
UPDATE posts
   SET play_report = (play_report - 'isCountsOnly' - 'typicalHallProbs') || jsonb_build_object(
         'basis', CASE WHEN (play_report ->> 'isCountsOnly')::boolean THEN 'uniform' ELSE 'unknown' END,
         'verdict', CASE
           WHEN (play_report ->> 'games')::integer < 500 THEN 'undecided'
           WHEN (play_report #>> '{probs,3}')::numeric + (play_report #>> '{probs,4}')::numeric
              + (play_report #>> '{probs,5}')::numeric >= 0.6 - 1e-9 THEN 'keep'
           WHEN (play_report #>> '{probs,0}')::numeric + (play_report #>> '{probs,1}')::numeric >= 0.7 - 1e-9 THEN 'quit'
           ELSE 'continue'
         END)
 WHERE play_report ? 'isCountsOnly';
