import type { UnitStatistics } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Disclaimer } from '@/components/estimates/Disclaimer';
import { SettingBars } from '@/components/estimates/SettingBars';
import { BottomSheet, Notice, SectionTitle, Stat, Text } from '@/components/ui';
import { getSignColor } from '@/constants/theme';
import { useHallAnalysisLabels } from '@/hooks/hall-analysis/use-hall-analysis-labels';
import { useModel } from '@/hooks/models/use-models';
import { formatGames, formatPreciseRate, formatRate } from '@/utils/format-number';
import { formatDiff } from '@/utils/hall-analysis/format-statistics';
import { joinDetails } from '@/utils/join-details';

type UnitSheetProps = { unit: UnitStatistics; onClose: () => void };

export function UnitSheet({ unit, onClose }: UnitSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getModelLabel } = useHallAnalysisLabels();
  const model = useModel(unit.modelId);
  const { games, diff, probs, grapeDenominator } = unit;
  return (
    <BottomSheet
      title={joinDetails(t('playSessions.unitLabel', { unit: unit.unit }), getModelLabel(unit))}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-y-2">
        <Stat
          variant="numberMedium"
          label={t('hallAnalysis.games')}
          value={formatGames(games)}
          className="w-1/2"
        />
        <Stat
          variant="numberMedium"
          label={t('hallAnalysis.diff')}
          value={formatDiff(diff)}
          color={getSignColor(diff)}
          className="w-1/2"
        />
        {(['big', 'reg'] as const).map((role) => {
          const count = unit[role];
          return (
            count !== undefined && (
              <Stat
                key={role}
                label={t(`hallAnalysis.${role}`)}
                value={`${count} (${formatRate(games, count)})`}
                className="w-1/2"
              />
            )
          );
        })}
      </View>
      {grapeDenominator !== null && (
        <View>
          <Stat
            label={t('hallAnalysis.derivedGrapeRate')}
            value={formatPreciseRate(grapeDenominator)}
            color="onSecondaryContainer"
          />
          <Text variant="caption" color="textTertiary">
            {t('hallAnalysis.derivedGrapeHint')}
          </Text>
        </View>
      )}
      {probs && model?.kind === 'slot' ? (
        <View className="gap-3 border-t border-border pt-3">
          <SectionTitle title={t('hallAnalysis.unitEstimateBasis')} />
          <SettingBars model={model} probs={probs} />
          <Disclaimer />
        </View>
      ) : (
        <Notice tone="neutral" message={t('hallAnalysis.noUnitEstimate')} />
      )}
    </BottomSheet>
  );
}
