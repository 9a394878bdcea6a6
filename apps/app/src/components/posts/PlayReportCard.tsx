import { getExpectedPayoutRate, getHighProbability } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PlayReport } from '@/api/generated/client';
import { SettingStrip } from '@/components/estimates/SettingStrip';
import { VerdictTag } from '@/components/estimates/VerdictTag';
import { Card, Text } from '@/components/ui';
import { useMachine } from '@/hooks/play-sessions/use-machine';
import { useLanguage } from '@/hooks/use-language';
import { describePayoutRate } from '@/utils/estimates/describe-estimate';
import { formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import { formatTotals } from '@/utils/play-sessions/format-totals';

type PlayReportCardProps = { modelId: string | null; report: PlayReport };

export function PlayReportCard({ modelId, report }: PlayReportCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, slotModel, counters } = useMachine({
    modelId,
    modelName: t('compose.playReport'),
    machineKind: 'slot',
  });

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="labelSmall" className="shrink">
          {name}
        </Text>
        <VerdictTag verdict={report.verdict} />
      </View>
      <SettingStrip probs={report.probs} />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="labelTiny" color="textSecondary">
          {formatTotals(report, counters, language)}
        </Text>
        <Text variant="labelTiny">
          {t('estimate.highProbability')} {formatPercent(getHighProbability(report.probs))}
        </Text>
      </View>
      <View>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            slotModel && describePayoutRate(t, getExpectedPayoutRate(slotModel, report.probs)),
            report.evidenceStrength && t(`estimate.${report.evidenceStrength}Evidence`),
            t('estimate.basis', { basis: t(`estimate.${report.basis}`) }),
          )}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('estimate.disclaimer')}
        </Text>
      </View>
    </Card>
  );
}
