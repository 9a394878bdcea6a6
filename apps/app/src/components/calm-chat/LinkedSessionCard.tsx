import { calculateBalance } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceText, Card, Text } from '@/components/ui';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import type { PlaySession } from '@/utils/play-sessions/play-session';

type LinkedSessionCardProps = { session: PlaySession };

export function LinkedSessionCard({ session }: LinkedSessionCardProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useMachine(session);
  return (
    <Card className="mx-4 mb-2 flex-row items-center gap-3 px-4 py-2.5">
      <View className="flex-1">
        <Text variant="caption" color="textTertiary">
          {t('calm.linkedSession')}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
      </View>
      <BalanceText yen={calculateBalance(session).balanceYen} variant="numberMedium" />
    </Card>
  );
}
