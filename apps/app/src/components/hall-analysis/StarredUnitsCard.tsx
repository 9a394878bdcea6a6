import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { useTokyoDate } from '@/hooks/use-current-time';
import { useRecords } from '@/hooks/use-records';
import { starredUnitCollection, type StarredUnit } from '@/stores/hall-analysis/starred-units';
import { joinDetails } from '@/utils/join-details';
import { StarButton } from './history/StarButton';

type StarredUnitRowProps = { starredUnit: StarredUnit };

function StarredUnitRow({ starredUnit }: StarredUnitRowProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel } = useHallAnalysisLabels();
  const navigation = useNavigation();
  const { hallId, hallName, unit, modelId, modelName } = starredUnit;
  const unitLabel = t('playSessions.unitLabel', { unit });
  const setupParams = { hallId, hallName, unit, ...(modelId === null ? { modelName } : { modelId }) };
  return (
    <View className="flex-row items-center gap-1 py-1">
      <StarButton unit={starredUnit} className="-ml-2.5" />
      <View className="flex-1">
        <Text variant="labelSmall" numberOfLines={2}>
          {joinDetails(unitLabel, getModelLabel(starredUnit))}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {hallName}
        </Text>
      </View>
      <Button
        variant="tonal"
        size="small"
        label={t('forecast.play')}
        accessibilityLabel={joinDetails(t('forecast.play'), unitLabel)}
        onPress={() => navigation.navigate('PlaySessionSetup', setupParams)}
      />
    </View>
  );
}

/** The units that the player starred for today, in the order in which they were starred. */
export function StarredUnitsCard(): ReactElement | null {
  const { t } = useTranslation();
  const today = useTokyoDate();
  const starredUnits = useRecords(starredUnitCollection).filter(({ date }) => date === today);
  if (starredUnits.length === 0) return null;
  return (
    <Card className="px-4 pb-2 pt-3">
      <Text role="heading" variant="label">
        {t('forecast.starredToday')}
      </Text>
      {starredUnits.map((starredUnit) => (
        <StarredUnitRow key={starredUnit.id} starredUnit={starredUnit} />
      ))}
    </Card>
  );
}
