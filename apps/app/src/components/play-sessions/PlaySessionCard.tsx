import { calculateBalance } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EstimateDetails } from '@/components/estimates/EstimateDetails';
import { SettingStrip } from '@/components/estimates/SettingStrip';
import { VerdictTag } from '@/components/estimates/VerdictTag';
import { BalanceText, Card, Text } from '@/components/ui';
import { useSessionEstimate } from '@/hooks/estimates/use-estimates';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { useSessionConflict } from '@/hooks/play-sessions/use-play-sessions';
import { useLanguage } from '@/hooks/use-language';
import { formatDateTime } from '@/utils/format-date';
import { joinDetails } from '@/utils/join-details';
import { formatTotals } from '@/utils/play-sessions/format-totals';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { ConflictLabel } from './ConflictLabel';

type PlaySessionCardProps = {
  session: PlaySession;
  onPress: () => void;
  onLongPress?: () => void;
};

export function PlaySessionCard({ session, onPress, onLongPress }: PlaySessionCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, slotModel, counters } = useMachine(session);
  const estimate = useSessionEstimate(session, slotModel);
  const conflict = useSessionConflict(session);
  const statusTone = session.status === 'active' ? 'primary' : undefined;

  return (
    <Card
      tone={conflict ? 'warning' : statusTone}
      onPress={onPress}
      onLongPress={onLongPress}
      className="gap-2.5 p-4"
    >
      {conflict && (
        <View className="border-b border-border pb-2.5">
          <ConflictLabel conflict={conflict} />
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
      {estimate && slotModel && (
        <View className="gap-1.5">
          <SettingStrip probs={estimate.probs} />
          <EstimateDetails model={slotModel} estimate={estimate} />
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
