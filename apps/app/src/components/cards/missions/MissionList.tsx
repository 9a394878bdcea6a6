import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Mission } from '@/api/generated/client';
import { EmptyState, Text } from '@/components/ui';
import { MissionCard } from './MissionCard';

type MissionListProps = { missions: Mission[] };

export function MissionList({ missions }: MissionListProps): ReactElement {
  const { t } = useTranslation();
  if (missions.length === 0)
    return (
      <EmptyState icon="flag-outline" title={t('missions.emptyTitle')} message={t('missions.emptyBody')} />
    );

  return (
    <View className="mt-1 gap-2.5">
      <View>
        <Text role="heading" variant="heading">
          {t('missions.title')}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('missions.noSpending')}
        </Text>
      </View>
      {missions.map((mission) => (
        <MissionCard key={mission.id} mission={mission} hasHallLink />
      ))}
    </View>
  );
}
