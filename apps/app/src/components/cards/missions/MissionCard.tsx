import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Mission } from '@/api/generated/client';
import { Button, Card, Chip, Notice, Tag, Text } from '@/components/ui';
import { useClaimReward } from '@/hooks/cards/use-missions';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLanguage } from '@/hooks/use-language';
import { formatDateTime } from '@/utils/format-date';
import { joinDetails } from '@/utils/join-details';
import { MissionProgress } from './MissionProgress';

type MissionCardProps = { mission: Mission; hasHallLink?: boolean; onClaimed?: () => void };

export function MissionCard({ mission, hasHallLink = false, onClaimed }: MissionCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const { claimReward, isClaiming } = useClaimReward(mission.id, (pack) => {
    onClaimed?.();
    navigation.navigate('PackOpening', { ownedPackId: pack.id });
  });
  const { state, stockLeft, hallId, hallName } = mission;
  // endsAt is exclusive, so 1 ms is subtracted to show a midnight deadline as 23:59 on the last valid day.
  const deadline = formatDateTime(new Date(Date.parse(mission.endsAt) - 1), language);

  return (
    <Card testID={`mission-${mission.id}`} className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label">{mission.title[language]}</Text>
          <Text variant="caption" color="textTertiary">
            {joinDetails(
              t('missions.stockLeft', { count: stockLeft }),
              state === 'inProgress' && t('missions.deadline', { time: deadline }),
            )}
          </Text>
        </View>
        {state === 'done' && (
          <Button
            variant={stockLeft === 0 ? 'secondary' : 'primary'}
            size="small"
            label={t('missions.claim')}
            onPress={claimReward}
            isLoading={isClaiming}
            isDisabled={!isOnline}
            className="min-w-20"
          />
        )}
        {state === 'claimed' && <Tag tone="success" icon="checkmark" label={t('missions.claimed')} />}
        {state === 'inProgress' && stockLeft === 0 && <Tag tone="warning" label={t('missions.soldOut')} />}
      </View>
      <MissionProgress mission={mission} />
      {state === 'inProgress' && mission.kind === 'postAtHall' && (
        <Text variant="caption" color="textSecondary">
          {t('missions.postHint')}
        </Text>
      )}
      {hasHallLink && state === 'inProgress' && hallId !== null && hallName !== null && (
        <View className="-mb-1 flex-row">
          <Chip icon="location" label={hallName} onPress={() => navigation.navigate('Hall', { hallId })} />
        </View>
      )}
      {state === 'done' && stockLeft === 0 && (
        <View role="alert">
          <Notice
            tone="warning"
            icon="alert-circle"
            title={t('missions.soldOut')}
            message={t('missions.soldOutBody')}
          />
        </View>
      )}
    </Card>
  );
}
