import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryPlaceholder, SectionTitle, Skeleton } from '@/components/ui';
import { useMissions } from '@/hooks/cards/use-missions';
import { MissionCard } from './MissionCard';

type HallMissionsProps = { hallId: string };

/** A titled section of the missions that count at this hall. It renders nothing when there are none. */
export function HallMissions({ hallId }: HallMissionsProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useMissions(hallId);
  if (query.data?.length === 0) return null;

  return (
    <View className="gap-2">
      <SectionTitle title={t('missions.title')} />
      {query.data ? (
        query.data.map((mission) => <MissionCard key={mission.id} mission={mission} />)
      ) : (
        <QueryPlaceholder queries={[query]}>
          <Skeleton className="h-24" />
        </QueryPlaceholder>
      )}
    </View>
  );
}
