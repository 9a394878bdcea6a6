import { calculateBalance } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EstimateBasis } from '@/components/estimates/EstimateBasis';
import { SettingStrip } from '@/components/estimates/SettingStrip';
import { VerdictTag } from '@/components/estimates/VerdictTag';
import { Card, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import type { Estimate } from '@/stores/estimates/estimates';
import { formatDateTime } from '@/utils/format-date';
import { joinDetails } from '@/utils/join-details';
import type { ConflictStatus } from '@/utils/play-sessions/conflict-status';
import { formatTotals } from '@/utils/play-sessions/format-totals';
import { isConflictCopy, type PlaySession } from '@/utils/play-sessions/play-session';
import {
  createSessionSnapshot,
  estimateIfValid,
  isSameSnapshot,
} from '@/utils/play-sessions/session-snapshot';
import { BalanceText } from '@/components/ui/BalanceText';
import { ConflictLabel } from './ConflictLabel';

type PlaySessionCardProps = {
  session: PlaySession;
  latestEstimate?: Estimate;
  conflictStatus?: ConflictStatus;
  onPress: () => void;
  onLongPress?: () => void;
};

export function PlaySessionCard({
  session,
  latestEstimate,
  conflictStatus,
  onPress,
  onLongPress,
}: PlaySessionCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, slotModel, counters } = useMachine(session);
  const snapshot = createSessionSnapshot(session);
  const deviceEstimate = slotModel && estimateIfValid(slotModel, snapshot);
  // The AI's adjustment holds only until the counts change.
  const estimate =
    latestEstimate && isSameSnapshot(latestEstimate.snapshot, snapshot) ? latestEstimate : deviceEstimate;
  const statusTone = session.status === 'active' ? 'primary' : undefined;

  return (
    <Card
      tone={isConflictCopy(session) ? 'warning' : statusTone}
      onPress={onPress}
      onLongPress={onLongPress}
      className="gap-2.5 p-4"
    >
      {conflictStatus && (
        <View className="border-b border-border pb-2.5">
          <ConflictLabel status={conflictStatus} />
        </View>
      )}
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textTertiary">
            {joinDetails(
              session.hallName,
              session.unit !== null && t('playSessions.unitLabel', { unit: session.unit }),
              formatDateTime(session.startedAt, language),
            )}
          </Text>
        </View>
        {estimate && <VerdictTag verdict={estimate.verdict} />}
      </View>
      {estimate && deviceEstimate && (
        <View className="gap-1.5">
          <SettingStrip probs={estimate.probs} />
          <EstimateBasis snapshot={snapshot} estimate={deviceEstimate} />
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <Text variant="figureSmall" color="textSecondary" className="flex-1">
          {formatTotals(session, counters, language)}
        </Text>
        <BalanceText yen={calculateBalance(session).balanceYen} />
      </View>
    </Card>
  );
}
