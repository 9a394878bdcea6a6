import { getOwnCount, type Counter } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/use-language';
import { getCounterLabel } from '@/utils/play-sessions/count-labels';
import { removeCustomCounter } from '@/utils/play-sessions/custom-counters';
import { setRangeStart } from '@/utils/play-sessions/entries/counting-range';
import type { EntryValues } from '@/utils/play-sessions/entries/entry-values';
import { recordTotals } from '@/utils/play-sessions/entries/record-entries';
import { replayEntries } from '@/utils/play-sessions/entries/replay-entries';
import { isCustomKey, type PlayCounts } from '@/utils/play-sessions/entries/session-entry';
import { CountFormSheet, type CountSheetProps } from './CountFormSheet';

type KoyakuSheetProps = CountSheetProps & { counter: Counter };

export function KoyakuSheet({ session, counter, ...props }: KoyakuSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { key } = counter;
  const { counts, startGames, unobservedBig = 0 } = replayEntries(session);
  const startField =
    counter.trialsPerBig === undefined
      ? {
          label: t('counter.koyakuStartGames'),
          value: startGames[key] ?? session.startCounts.games,
          min: session.startCounts.games,
          max: session.games,
        }
      : { label: t('counter.unobservedBig'), value: unobservedBig, min: 0, max: getOwnCount(session, 'big') };
  const removal = isCustomKey(key)
    ? { label: t('common.delete'), applyRemoval: () => removeCustomCounter(session, key) }
    : { label: t('counter.stopCounting'), applyRemoval: () => recordTotals(session, { [key]: null }) };

  function applyValues({ start, ...totals }: EntryValues): PlayCounts {
    const changes = recordTotals(session, totals);
    if (start === startField.value) return changes;
    return setRangeStart(changes, counter, start === null || start === startField.min ? 'sitDown' : start);
  }

  return (
    <CountFormSheet
      {...props}
      title={getCounterLabel(counter, language)}
      fields={[
        { name: key, label: t('counter.koyakuCount'), value: counts[key] },
        { name: 'start', ...startField },
      ]}
      applyValues={applyValues}
      removal={isCustomKey(key) || key in counts ? removal : undefined}
    />
  );
}
