import { getHighProbability, getVerdict } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PlayReport } from '@/api/generated/client';
import { SettingStrip } from '@/components/estimate/SettingStrip';
import { VerdictTag } from '@/components/estimate/VerdictTag';
import { Card, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { useMachine } from '@/hooks/use-machine';
import { getCatalogLabel } from '@/i18n/catalog-labels';
import { formatNumber, formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';

type PlayReportCardProps = { modelId: string | null; report: PlayReport };

export function PlayReportCard({ modelId, report }: PlayReportCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, counters } = useMachine({ modelId, modelName: t('compose.playReport'), machineKind: 'slot' });
  const bonusTexts = counters.map(
    (counter) => counter.role !== 'koyaku' && `${getCatalogLabel(counter, language)} ${report[counter.role]}`,
  );
  const typicalHallText = `${t('estimate.inTypicalHall')} ${formatPercent(getHighProbability(report.typicalHallProbs))}`;

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="labelSmall" className="shrink">
          {name}
        </Text>
        <VerdictTag verdict={getVerdict(report.probs, report.games)} />
      </View>
      <SettingStrip probs={report.probs} />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="labelTiny" color="textSecondary">
          {joinDetails(`${formatNumber(report.games)}G`, ...bonusTexts)}
        </Text>
        <Text variant="labelTiny">
          {t('estimate.highProbability')} {formatPercent(getHighProbability(report.probs))}
        </Text>
      </View>
      <View>
        {report.isCountsOnly && (
          <Text variant="caption" color="textTertiary">
            {joinDetails(t('estimate.countsOnly'), typicalHallText)}
          </Text>
        )}
        <Text variant="caption" color="textTertiary">
          {t('estimate.disclaimer')}
        </Text>
      </View>
    </Card>
  );
}
