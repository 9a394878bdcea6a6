import type { Forecast, ForecastGroup, UnitForecast } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button, Card, Chip, IconButton, Text } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { useLanguage } from '@/hooks/use-language';
import { formatDateWithWeekday, formatPoints } from '@/utils/hall-analysis/format-statistics';
import type { UnitIdentity } from '@/utils/hall-analysis/history/history-day';
import { findMainReason } from '@/utils/hall-analysis/history/find-main-reason';
import type { HallReference } from '@/utils/halls/hall-reference';
import { ForecastLimitsSheet } from './ForecastLimitsSheet';
import { StarButton } from './StarButton';

const INITIAL_UNIT_COUNT = 3;
const UNIT_PAGE_SIZE = 7;

/** Lower-ranked units are not shown as candidates. The heat map lists every unit. */
const MAX_UNIT_COUNT = 31;

type CandidatesCardProps = {
  hall: HallReference;
  date: string;
  forecast: Forecast;
  groups: ForecastGroup[];
  group: ForecastGroup;
  onChangeGroup: (group: ForecastGroup) => void;
  onOpenUnit: (unit: UnitIdentity) => void;
};

export function CandidatesCard({
  hall,
  date,
  forecast,
  groups,
  group,
  onChangeGroup,
  onOpenUnit,
}: CandidatesCardProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel } = useHallAnalysisLabels();
  const language = useLanguage();
  const [unitCount, setUnitCount] = useState(INITIAL_UNIT_COUNT);
  const [isInfoOpen, setIsInfoOpen] = useState(false);

  function renderUnit(unit: UnitForecast): ReactElement {
    const points = Math.round((unit.payoutRate - forecast.meanPayoutRate) * 10) / 10;
    const defaultReason = group === 'juggler' && points > 0 ? 'specification' : 'no';
    return (
      <View key={unit.unit} className="flex-row items-center border-t border-border">
        <Pressable
          role="button"
          onPress={() => onOpenUnit(unit)}
          className="min-h-[52px] flex-1 flex-row items-center gap-2 py-1.5 active:opacity-60"
        >
          <Text variant="number">{unit.unit}</Text>
          <View className="flex-1">
            <Text numberOfLines={1}>{getModelLabel(unit)}</Text>
            <Text variant="caption" color="textTertiary">
              {t(`forecast.${findMainReason(unit.terms) ?? defaultReason}Reason`)}
            </Text>
          </View>
          <Text variant="number" color={getSignColor(points)}>
            {formatPoints(points)}
          </Text>
        </Pressable>
        <StarButton unit={{ ...unit, date, hallId: hall.id, hallName: hall.name }} className="-mr-2.5" />
      </View>
    );
  }

  return (
    <Card className="px-4 pb-1 pt-3">
      <Text role="heading" variant="label">
        {t('forecast.candidates', { date: formatDateWithWeekday(date, language) })}
      </Text>
      <View role="tablist" className="flex-row flex-wrap gap-x-2 pb-1">
        {groups.map((option) => (
          <Chip
            key={option}
            role="tab"
            label={t(`forecast.${option}Group`)}
            isSelected={option === group}
            onPress={() => onChangeGroup(option)}
          />
        ))}
      </View>
      {forecast.units.slice(0, unitCount).map(renderUnit)}
      {unitCount < Math.min(forecast.units.length, MAX_UNIT_COUNT) && (
        <Button
          variant="plain"
          size="small"
          label={t('forecast.showMore')}
          onPress={() => setUnitCount(unitCount + UNIT_PAGE_SIZE)}
        />
      )}
      <View className="flex-row items-center border-t border-border py-1">
        <Text variant="caption" color="textTertiary" className="flex-1">
          {t('forecast.limitsSummary')}
        </Text>
        <IconButton
          icon="information-circle-outline"
          color="textTertiary"
          label={t('forecast.limitsTitle')}
          onPress={() => setIsInfoOpen(true)}
          className="-mr-2.5"
        />
      </View>
      {isInfoOpen && <ForecastLimitsSheet onClose={() => setIsInfoOpen(false)} />}
    </Card>
  );
}
