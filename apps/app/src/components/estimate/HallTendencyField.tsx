import {
  getHighProbability,
  HALL_TENDENCIES,
  normalizeWeights,
  SETTING_DISTRIBUTIONS,
  type HallTendency,
} from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, SelectRow } from '@/components/ui';
import { formatPercent } from '@/utils/format-number';

type HallTendencyFieldProps = { value: HallTendency; onChange: (hallTendency: HallTendency) => void };

export function HallTendencyField({ value, onChange }: HallTendencyFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = HALL_TENDENCIES.map((tendency) => ({
    value: tendency,
    label: t(`estimate.${tendency}`),
    description: t('estimate.tendencyShare', {
      percent: formatPercent(getHighProbability(normalizeWeights(SETTING_DISTRIBUTIONS[tendency]))),
    }),
  }));
  return (
    <>
      <SelectRow
        label={t('estimate.hallTendency')}
        value={t(`estimate.${value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('estimate.hallTendency')}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
