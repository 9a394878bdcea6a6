import { sumValues } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceText, Card, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import type { BalanceRow } from '@/utils/balance/csv/read-row';
import { formatCalendarDate } from '@/utils/calendar';

type ImportTotalsCardProps = {
  /** At least one row. */
  rows: BalanceRow[];
};

export function ImportTotalsCard({ rows }: ImportTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dates = [...new Set(rows.map(({ date }) => date))].sort();
  const balanceYen = sumValues(rows.map(({ investmentYen, payoutYen }) => payoutYen - investmentYen));
  return (
    <Card tone="secondary" testID="import-totals" className="gap-1 p-4">
      <Text variant="label">{t('balanceCsv.resultCount', { count: rows.length })}</Text>
      <BalanceText yen={balanceYen} variant="numberLarge" />
      <Text variant="caption" color="textSecondary">
        {[dates[0], dates[dates.length - 1]]
          .map((date) => formatCalendarDate(date, 'PP', language))
          .join(' – ')}
      </Text>
    </Card>
  );
}
