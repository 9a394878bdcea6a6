import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Notice } from '@/components/ui';
import { DATE_ORDERS, type DateOptions } from '@/utils/balance/csv/parse-date';
import type { SkippedRow, SkipReason } from '@/utils/balance/csv/read-row';

const OFFERED_YEAR_COUNT = 8;

type DateQuestionsProps = {
  skippedRows: SkippedRow[];
  today: string;
  answers: DateOptions;
  onAnswer: (answer: DateOptions) => void;
};

/**
 * Asks for the year or the date order when a row was skipped for lack of it. An answered question stays visible, so
 * that the answer can be changed.
 */
export function DateQuestions({ skippedRows, today, answers, onAnswer }: DateQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const hasReason = (reason: SkipReason): boolean => skippedRows.some((row) => row.reason === reason);
  const years = Array.from({ length: OFFERED_YEAR_COUNT }, (_, index) => Number(today.slice(0, 4)) - index);
  return (
    <>
      {(answers.year !== undefined || hasReason('missingYear')) && (
        <Notice icon="calendar" message={t('balanceCsv.yearQuestion')}>
          <View className="flex-row flex-wrap gap-x-1.5">
            {years.map((year) => (
              <Chip
                key={year}
                label={String(year)}
                isSelected={year === answers.year}
                onPress={() => onAnswer({ year })}
              />
            ))}
          </View>
        </Notice>
      )}
      {(answers.dateOrder !== undefined || hasReason('ambiguousDate')) && (
        <Notice icon="calendar" message={t('balanceCsv.orderQuestion')}>
          <View className="flex-row flex-wrap gap-x-1.5">
            {DATE_ORDERS.map((dateOrder) => (
              <Chip
                key={dateOrder}
                label={t(`balanceCsv.${dateOrder}`)}
                isSelected={dateOrder === answers.dateOrder}
                onPress={() => onAnswer({ dateOrder })}
              />
            ))}
          </View>
        </Notice>
      )}
    </>
  );
}
