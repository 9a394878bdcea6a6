import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, List, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatDateWithWeekday } from '@/utils/hall-analysis/format-statistics';
import type { HistoryDay } from '@/utils/hall-analysis/history/history-day';
import { MeansRow } from '../MeansRow';

type DayListPanelProps = {
  days: HistoryDay[];
  /** Present when the filter's period leaves out older days. */
  onShowAll: (() => void) | undefined;
};

export function DayListPanel({ days, onShowAll }: DayListPanelProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();

  function renderDay({ item: { analysisId, date, totals } }: { item: HistoryDay }): ReactElement {
    return (
      <Card
        onPress={() => navigation.navigate('HallAnalysis', { analysisId })}
        className="mb-2 gap-1 px-4 py-3"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label">{formatDateWithWeekday(date, language)}</Text>
          <Text variant="caption" color="textTertiary">
            {t('hallAnalysis.unitCount', { count: totals.unitCount })}
          </Text>
        </View>
        <MeansRow totals={totals} />
      </Card>
    );
  }

  return (
    <List
      data={days}
      renderItem={renderDay}
      keyExtractor={({ date }) => date}
      ListFooterComponent={
        onShowAll && <Button variant="secondary" label={t('forecast.allDays')} onPress={onShowAll} />
      }
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 4 }}
    />
  );
}
