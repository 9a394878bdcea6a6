import {
  getHighProbability,
  HALL_TENDENCIES,
  normalizeWeights,
  SETTING_DISTRIBUTIONS,
  type FittedDistribution,
  type HallTendency,
} from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, SelectRow } from '@/components/ui';
import { formatPercent } from '@/utils/format-number';

export type TendencyChoice = HallTendency | 'fitted';

type HallTendencyFieldProps = {
  value: TendencyChoice;
  /** Names `value`; see useTendencyLabel. */
  valueLabel: string;
  /** Offered ahead of the presets. */
  fittedDistribution: FittedDistribution | null;
  onChange: (choice: TendencyChoice) => void;
};

export function HallTendencyField({
  value,
  valueLabel,
  fittedDistribution,
  onChange,
}: HallTendencyFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function describeShares(shares: number[]): string {
    return t('estimate.tendencyShare', {
      percent: formatPercent(getHighProbability(normalizeWeights(shares))),
    });
  }

  const presetOptions = HALL_TENDENCIES.map((tendency) => ({
    value: tendency,
    label: t(`estimate.${tendency}`),
    description: describeShares(SETTING_DISTRIBUTIONS[tendency]),
  }));
  const fittedOption = fittedDistribution && {
    value: 'fitted' as const,
    label: t('estimate.fittedDays', { dayCount: fittedDistribution.dayCount }),
    description: describeShares(fittedDistribution.shares),
  };
  return (
    <>
      <SelectRow label={t('estimate.hallTendency')} value={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet<TendencyChoice>
          title={t('estimate.hallTendency')}
          options={fittedOption ? [fittedOption, ...presetOptions] : presetOptions}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
