import type { Counter } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatGames } from '@/utils/format-number';
import { getCounterLabel } from '@/utils/play-sessions/count-labels';
import { setRangeStart, type RangeStart } from '@/utils/play-sessions/entries/counting-range';
import type { CountSheetProps } from './CountFormSheet';

type RangeQuestionSheetProps = CountSheetProps & { counter: Counter };

/** Opens after a tap for which isLateFirstTap is true. Closing it keeps the default range, from sitting down. */
export function RangeQuestionSheet({
  session,
  counter,
  onSubmit,
  onClose,
}: RangeQuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const describeStart = (games: number): string => t('counter.rangeFrom', { games: formatGames(games) });
  return (
    <OptionSheet<RangeStart>
      title={t('counter.rangeQuestion', { label: getCounterLabel(counter, language) })}
      options={[
        {
          value: 'sitDown',
          label: t('counter.sinceSitDown'),
          description: describeStart(session.startCounts.games),
        },
        { value: 'now', label: t('counter.sinceNow'), description: describeStart(session.games) },
      ]}
      value="sitDown"
      onSelect={(start) => onSubmit(setRangeStart(session, counter, start))}
      onClose={onClose}
    />
  );
}
