import type { PachinkoModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { Card, Text } from '@/components/ui';
import { formatNumber, formatPercent, formatPreciseRate } from '@/utils/format-number';
import { ValueRow } from './ValueRow';

const SPIN_COUNTS = [100, 300, 500, 1000];

type PachinkoDetailsProps = { model: PachinkoModel };

export function PachinkoDetails({ model: { pachinko } }: PachinkoDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Text role="heading" variant="label">
          {t('models.specifications')}
        </Text>
        <ValueRow label={t('models.jackpotRate')} value={formatPreciseRate(pachinko.jackpotDenominator)} />
        {pachinko.rushJackpotDenominator !== null && (
          <ValueRow
            label={t('models.rushJackpotRate')}
            value={formatPreciseRate(pachinko.rushJackpotDenominator)}
          />
        )}
        <ValueRow label={t('models.rushEntry')} value={`${pachinko.rushEntryPercent}%`} />
        <ValueRow label={t('models.rushContinuation')} value={`${pachinko.rushContinuationPercent}%`} />
        {pachinko.stSpinCount !== null && (
          <ValueRow label={t('models.stSpins')} value={formatNumber(pachinko.stSpinCount)} />
        )}
      </Card>
      {pachinko.borderSpinsPer1000Yen !== undefined && (
        <Card className="px-4 pb-4 pt-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <GlossaryTerm term="border" variant="label" color="textPrimary" />
            <Text variant="numberMedium" color="onPrimaryContainer">
              {pachinko.borderSpinsPer1000Yen.toFixed(1) + (pachinko.isEstimate ? '*' : '')}
            </Text>
          </View>
          <Text variant="caption" color="textTertiary">
            {t('models.borderUnit')}
          </Text>
          {pachinko.isEstimate && (
            <Text variant="caption" color="textTertiary">
              {t('models.estimateNote')}
            </Text>
          )}
        </Card>
      )}
      <Card>
        <Text role="heading" variant="label">
          {t('models.jackpotChance')}
        </Text>
        {SPIN_COUNTS.map((spinCount) => {
          const probability = 1 - (1 - 1 / pachinko.jackpotDenominator) ** spinCount;
          return (
            <ValueRow
              key={spinCount}
              label={t('models.withinSpins', { spins: formatNumber(spinCount) })}
              value={formatPercent(probability, 1)}
              progress={probability}
            />
          );
        })}
        <Text variant="caption" color="textTertiary">
          {t('models.jackpotChanceNote')}
        </Text>
      </Card>
    </>
  );
}
