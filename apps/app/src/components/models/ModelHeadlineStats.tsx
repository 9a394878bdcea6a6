import type { MachineModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stat } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatPreciseRate } from '@/utils/format-number';
import { getBonusColumns } from '@/utils/models/setting-table';

type ModelHeadlineStatsProps = { model: MachineModel };

/** For a slot, the overall hit rate and the payout rate, from the lowest setting to the highest. */
export function ModelHeadlineStats({ model }: ModelHeadlineStatsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const stats =
    model.kind === 'slot'
      ? getBonusColumns(model, t, language)
          .slice(-2)
          .map(({ label, values }) => ({ label, value: `${values[0]}–${values[values.length - 1]}` }))
      : [
          { label: t('models.jackpotRate'), value: formatPreciseRate(model.pachinko.jackpotDenominator) },
          { label: t('models.rushContinuation'), value: `${model.pachinko.rushContinuationPercent}%` },
        ];
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      {stats.map((stat) => (
        <Stat
          key={stat.label}
          {...stat}
          variant="numberSmall"
          color="textSecondary"
          className="min-w-[48%] max-w-full"
        />
      ))}
    </View>
  );
}
