import { useNavigation } from '@react-navigation/native';
import { searchHalls } from '@rokuscope/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ErrorState, SectionTitle, Skeleton, Text } from '@/components/ui';
import { useHallDirectory } from '@/hooks/halls/use-hall-directory';
import { useUserPosition } from '@/hooks/halls/use-user-position';
import { resetHallSearch } from '@/stores/halls/hall-search';
import { HallRow } from './HallRow';

const SHOWN_HALL_COUNT = 3;

type HallsWithModelProps = { modelId: string };

/** Lists the halls that have `modelId` installed: nearest first, or in address order while the position is unknown. */
export function HallsWithModel({ modelId }: HallsWithModelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position } = useUserPosition({ shouldPrompt: false });
  const { halls: allHalls, hasFailed, error, refetch } = useHallDirectory();
  const halls = allHalls && searchHalls(allHalls, { origin: position, modelId });

  function openDirectory(): void {
    resetHallSearch({ modelId });
    navigation.navigate('Home', { screen: 'Halls' }, { pop: true });
  }

  function renderHalls(): ReactNode {
    if (!halls)
      return hasFailed ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton className="h-24" />;
    if (halls.length === 0) {
      return (
        <Card className="p-5">
          <Text variant="bodySmall" color="textTertiary" className="text-center">
            {t('halls.noHallsWithModel')}
          </Text>
        </Card>
      );
    }
    return (
      <Card className="px-4 py-1">
        {halls.slice(0, SHOWN_HALL_COUNT).map((hall) => (
          <HallRow key={hall.id} hall={hall} origin={position} hasMission={false} />
        ))}
        <Button
          variant="plain"
          size="small"
          icon="map-outline"
          label={t('halls.seeOnMap')}
          onPress={openDirectory}
        />
      </Card>
    );
  }

  return (
    <View className="gap-2 pt-2">
      <SectionTitle title={t(position ? 'halls.nearestWithModel' : 'halls.withThisModel')} />
      {renderHalls()}
    </View>
  );
}
