import type { PachinkoModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { formatNumber, formatPercent, formatPreciseRate } from '@/utils/format-number';
import { FigureRow } from './FigureRow';

const SPIN_COUNTS = [100, 300, 500, 1000];

type PachinkoFiguresProps = { model: PachinkoModel };

export function PachinkoFigures({ model: { pachinko } }: PachinkoFiguresProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Text role="heading" variant="label">
          {t('models.specifications')}
        </Text>
        <FigureRow label={t('models.jackpotRate')} value={formatPreciseRate(pachinko.jackpotDenominator)} />
        {pachinko.rushJackpotDenominator !== null && (
          <FigureRow
            label={t('models.rushJackpotRate')}
            value={formatPreciseRate(pachinko.rushJackpotDenominator)}
          />
        )}
        <FigureRow label={t('models.rushEntry')} value={`${pachinko.rushEntryPercent}%`} />
        <FigureRow label={t('models.rushContinuation')} value={`${pachinko.rushContinuationPercent}%`} />
        {pachinko.stSpinCount !== null && (
          <FigureRow label={t('models.stSpins')} value={formatNumber(pachinko.stSpinCount)} />
        )}
      </Card>
      <Card>
        <Text role="heading" variant="label">
          {t('models.jackpotChance')}
        </Text>
        {SPIN_COUNTS.map((spinCount) => {
          const probability = 1 - (1 - 1 / pachinko.jackpotDenominator) ** spinCount;
          return (
            <FigureRow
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
