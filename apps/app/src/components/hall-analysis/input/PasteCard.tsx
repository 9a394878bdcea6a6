import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Card, IconBadge, IconButton, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import type { Paste, TableCorrections } from '@/hooks/hall-analysis/use-hall-table-input';
import { useLanguage } from '@/hooks/use-language';
import { formatDateRange } from '@/utils/hall-analysis/format-statistics';
import { listStatedValues } from '@/utils/hall-analysis/input-days';
import { joinDetails } from '@/utils/join-details';
import { TableCorrectionFields } from './TableCorrectionFields';

type PasteCardProps = {
  paste: Paste;
  title: string;
  onCorrect: (corrections: TableCorrections) => void;
  onRemove: () => void;
};

export function PasteCard({
  paste: { table, corrections },
  title,
  onCorrect,
  onRemove,
}: PasteCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dates = listStatedValues(table?.days ?? [], 'date').sort();
  return (
    <Card className="gap-2 px-4 py-2">
      <View className="flex-row items-center gap-3">
        {table ? (
          <IconBadge icon="document-text" tone="secondary" size={36} />
        ) : (
          <ActivityIndicator color={COLORS.primary} />
        )}
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textTertiary">
            {joinDetails(
              table ? t('hallInput.rowCount', { count: table.rows.length }) : t('common.loading'),
              dates.length > 0 && formatDateRange(dates[0], dates[dates.length - 1], language),
            )}
          </Text>
        </View>
        <IconButton
          icon="close-circle"
          color="textTertiary"
          label={t('hallInput.removePaste', { title })}
          onPress={onRemove}
          className="-mr-2"
        />
      </View>
      {table && <TableCorrectionFields table={table} corrections={corrections} onCorrect={onCorrect} />}
    </Card>
  );
}
