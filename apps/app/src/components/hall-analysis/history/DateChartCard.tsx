import { getDateKeys, MIN_EVENT_DATE_SCORE } from '@rokuscope/shared';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatCalendarDate } from '@/utils/calendar';
import { formatDateWithWeekday } from '@/utils/hall-analysis/format-statistics';
import type { ScoredDate } from '@/utils/hall-analysis/history/coming-dates';
import { findMainReason } from '@/utils/hall-analysis/history/find-main-reason';
import { joinDetails } from '@/utils/join-details';

const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 52;

/**
 * The smallest score range of the chart, in percentage points. It keeps noise between ordinary days from looking
 * large.
 */
const MIN_SCORE_RANGE = 2 * MIN_EVENT_DATE_SCORE;

type DateChartCardProps = { dates: ScoredDate[]; selectedDate: string; onSelect: (date: string) => void };

export function DateChartCard({ dates, selectedDate, onSelect }: DateChartCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const rankedDates = [...dates].sort((left, right) => right.score - left.score);
  const minScore = rankedDates[rankedDates.length - 1].score;
  const scoreRange = Math.max(MIN_SCORE_RANGE, rankedDates[0].score - minScore);
  const eventDates = dates.filter(({ isLikelyEvent }) => isLikelyEvent);
  const describedEvent = eventDates.find(({ date }) => date >= selectedDate) ?? eventDates.at(0);

  function renderDate(scoredDate: ScoredDate): ReactElement {
    const { date, score, isLikelyEvent } = scoredDate;
    const isSelected = date === selectedDate;
    return (
      <Pressable
        key={date}
        role="tab"
        aria-selected={isSelected}
        aria-label={joinDetails(
          formatDateWithWeekday(date, language),
          t('forecast.dateRank', { rank: rankedDates.indexOf(scoredDate) + 1 }),
          isLikelyEvent && t('forecast.likelyEvent'),
        )}
        onPress={() => onSelect(date)}
        className={clsx(
          'min-w-11 items-center rounded-xl px-0.5 py-1 active:opacity-60',
          isSelected && 'bg-primaryContainer',
        )}
      >
        <View className="justify-end" style={{ height: MAX_BAR_HEIGHT }}>
          <View
            className={clsx('w-5 rounded-md', isLikelyEvent ? 'bg-primary' : 'bg-textTertiary/40')}
            style={{
              height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * (score - minScore)) / scoreRange,
            }}
          />
        </View>
        <Text variant="number">{formatCalendarDate(date, 'd', language)}</Text>
        <Text variant="caption" color={isSelected ? 'onPrimaryContainer' : 'textTertiary'}>
          {formatCalendarDate(date, 'EEE', language)}
        </Text>
      </Pressable>
    );
  }

  function renderEvent({ date, terms }: ScoredDate): ReactElement {
    return (
      <Pressable
        role="button"
        onPress={() => onSelect(date)}
        className="min-h-11 flex-row items-center gap-2 px-4 active:opacity-60"
      >
        <Icon name="flame" size={18} color="primary" />
        <View className="flex-1">
          <Text variant="labelSmall">
            {joinDetails(formatDateWithWeekday(date, language), t('forecast.likelyEvent'))}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`forecast.${findMainReason(terms) ?? 'no'}Reason`, {
              digit: getDateKeys(date).digit,
              weekday: formatCalendarDate(date, 'EEEE', language),
            })}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <Card className="gap-1 py-3">
      <Text role="heading" variant="label" className="px-4">
        {t('forecast.whichDay')}
      </Text>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-1.5"
      >
        {dates.map(renderDate)}
      </ScrollView>
      {describedEvent ? (
        renderEvent(describedEvent)
      ) : (
        <Text variant="bodySmall" color="textSecondary" className="px-4">
          {t('forecast.noEvent')}
        </Text>
      )}
    </Card>
  );
}
