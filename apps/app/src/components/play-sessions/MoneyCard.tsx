import { calculateBalance, replayMedals } from '@rokuscope/shared';
import { selectionAsync } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button, Card, Icon, Stat, Text } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { useRunningTotals } from '@/hooks/balance/use-running-totals';
import { useMedalFormat } from '@/hooks/play-sessions/use-session-labels';
import type { ChangeSession } from '@/hooks/play-sessions/use-undoable-changes';
import { formatNumber, formatSignedYen, formatYen, NO_VALUE } from '@/utils/format-number';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { MoneySheet } from './MoneySheet';

type MoneyCardProps = { session: PlaySession; onChange: ChangeSession };

export function MoneyCard({ session, onChange }: MoneyCardProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { machineKind } = session;
  const formatMedals = useMedalFormat(machineKind);
  const { dayBalanceYen, storedMedalCount = 0 } = useRunningTotals(session);
  const isActive = session.status === 'active';
  const balanceYen = isActive ? dayBalanceYen : calculateBalance(session).balanceYen;
  const replayCount = Math.min(storedMedalCount, Math.round(session.lendingRate));

  function replayStoredMedals(): void {
    void selectionAsync();
    onChange((current) => replayMedals(current, replayCount));
  }

  return (
    <>
      <Card className="pl-4 pr-2">
        <Pressable
          role="button"
          accessibilityHint={t('money.title')}
          onPress={() => setIsEditing(true)}
          className="flex-row items-center gap-1 py-2.5 active:opacity-70"
        >
          <View className="flex-1 flex-row flex-wrap gap-x-2">
            <Stat label={t('money.cash')} value={formatYen(session.investment)} className="grow" />
            <Stat
              label={t(`money.${machineKind}Held`)}
              value={formatMedals(session.payout)}
              className="grow"
            />
            <Stat
              label={t(isActive ? 'money.todayBalance' : 'money.balance')}
              value={balanceYen === undefined ? NO_VALUE : formatSignedYen(balanceYen)}
              color={getSignColor(balanceYen ?? 0)}
              className="grow"
            />
          </View>
          <Icon name="chevron-forward" size={16} color="textTertiary" />
        </Pressable>
        {isActive && (replayCount > 0 || Boolean(session.replayedMedals)) && (
          <View className="flex-row items-center gap-2 border-t border-border">
            <Text variant="caption" color="textSecondary" className="flex-1">
              {t(`money.${machineKind}Stored`)}{' '}
              <Text variant="numberSmall">{formatNumber(Math.max(0, storedMedalCount))}</Text>
            </Text>
            <Button
              variant="plain"
              size="small"
              icon="refresh"
              label={t('money.replay', { amount: formatMedals(Math.max(0, replayCount)) })}
              isDisabled={replayCount <= 0}
              isRepeatable
              onPress={replayStoredMedals}
            />
          </View>
        )}
      </Card>
      {isEditing && (
        <MoneySheet
          session={session}
          onSave={(changes) => onChange(() => changes)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
