import { calculateBalance } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Stat, Text } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { formatNumber, formatSignedYen, formatYen } from '@/utils/format-number';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { MoneySheet } from './MoneySheet';

type MoneyCardProps = { session: PlaySession };

export function MoneyCard({ session }: MoneyCardProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { investmentYen, balanceYen } = calculateBalance(session);
  return (
    <>
      <Card
        accessibilityHint={t('playSessions.money')}
        onPress={() => setIsEditing(true)}
        className="flex-row items-center gap-1 py-2.5 pl-4 pr-2"
      >
        <View className="flex-1 flex-row flex-wrap gap-x-2">
          <Stat label={t('playSessions.investment')} value={formatYen(investmentYen)} className="grow" />
          <Stat
            label={t('playSessions.payout')}
            value={formatNumber(session.payout)}
            accessory={
              <Text variant="caption" color="textSecondary">
                {t(`playSessions.${session.machineKind}Unit`)}
              </Text>
            }
            className="grow"
          />
          <Stat
            label={t('playSessions.balance')}
            value={formatSignedYen(balanceYen)}
            color={getSignColor(balanceYen)}
            className="grow"
          />
        </View>
        <Icon name="chevron-forward" size={16} color="textTertiary" />
      </Card>
      {isEditing && <MoneySheet session={session} onClose={() => setIsEditing(false)} />}
    </>
  );
}
