import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getCounterLabel } from '@/utils/play-sessions/count-labels';
import { recordTotals } from '@/utils/play-sessions/entries/record-entries';
import { replayEntries } from '@/utils/play-sessions/entries/replay-entries';
import { getCountKey } from '@/utils/play-sessions/entries/session-entry';
import { CountFormSheet, type CountSheetProps } from './CountFormSheet';

export function TotalsSheet({ session, ...props }: CountSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { counters, gamesLabel, slotModel } = props.machine;
  const { counts } = replayEntries(session);
  const countFields = counters.map((counter) => ({
    name: getCountKey(counter),
    label: getCounterLabel(counter, language),
    value: counts[getCountKey(counter)],
  }));
  return (
    <CountFormSheet
      {...props}
      title={t('counter.totalsTitle')}
      fields={[
        { name: 'games', label: gamesLabel, value: session.games, isOptional: false, isWide: true },
        ...countFields,
      ]}
      applyValues={(values) =>
        recordTotals(session, { ...values, big: values.big ?? 0, reg: values.reg ?? 0 })
      }
    >
      {slotModel?.gameBasis === 'normalGames' && (
        <Text variant="caption" color="info">
          {t('counter.normalGamesNotice')}
        </Text>
      )}
      {counters.some(({ role }) => role === 'koyaku') && (
        <Text variant="caption" color="textTertiary">
          {t('counter.enterCountsHint')}
        </Text>
      )}
    </CountFormSheet>
  );
}
