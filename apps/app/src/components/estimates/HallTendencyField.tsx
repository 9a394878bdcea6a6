import {
  getDefaultHallTendency,
  getHighProbability,
  normalizeWeights,
  SETTING_DISTRIBUTIONS,
  type HallTendency,
  type SlotModel,
} from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, SelectRow } from '@/components/ui';
import { describeBasis } from '@/utils/estimates/describe-estimate';
import { formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/join-details';
import type { PlaySession } from '@/utils/play-sessions/play-session';

/** In ascending order of the share of high settings. */
const PRESETS: HallTendency[] = ['low', 'typical', 'high', 'uniform'];

export type DistributionChoice = Pick<PlaySession, 'hallTendency' | 'fittedDistribution'>;

type HallTendencyFieldProps = {
  model: SlotModel;
  value: DistributionChoice;
  /** A distribution fitted from hall data. When present, it is the first option. */
  offeredDistribution: PlaySession['fittedDistribution'];
  onChange: (choice: DistributionChoice) => void;
};

export function HallTendencyField({
  model,
  value,
  offeredDistribution,
  onChange,
}: HallTendencyFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const defaultTendency = getDefaultHallTendency(model);

  function describeChoice({ hallTendency, fittedDistribution: fit }: DistributionChoice): string {
    return describeBasis(t, model, {
      hallTendency,
      settingDistribution: fit?.shares,
      fittedDayCount: fit?.dayCount,
      isForecast: fit?.isForecast,
    });
  }

  function describeShares(shares: number[]): string {
    const modelShares = shares.map((share, index) => (model.settings.includes(index + 1) ? share : 0));
    return t('estimate.tendencyShare', {
      percent: formatPercent(getHighProbability(normalizeWeights(modelShares))),
    });
  }

  function selectOption(option: HallTendency | 'fitted'): void {
    if (option === 'fitted')
      onChange({ hallTendency: value.hallTendency, fittedDistribution: offeredDistribution });
    // The model's default is stored as undefined, because the choice is reused for other models at the same hall,
    // whose default may differ.
    else
      onChange({ hallTendency: option === defaultTendency ? undefined : option, fittedDistribution: null });
  }

  const presetOptions = PRESETS.map((hallTendency) => ({
    value: hallTendency,
    label: describeChoice({ hallTendency, fittedDistribution: null }),
    description: joinDetails(
      describeShares(SETTING_DISTRIBUTIONS[hallTendency]),
      hallTendency === 'uniform' && t('estimate.uniformCaveat'),
    ),
  }));
  const fittedOption = offeredDistribution && {
    value: 'fitted' as const,
    label: describeChoice({ fittedDistribution: offeredDistribution }),
    description: describeShares(offeredDistribution.shares),
  };
  return (
    <>
      <SelectRow
        label={t('estimate.hallTendency')}
        value={describeChoice(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<HallTendency | 'fitted'>
          title={t('estimate.hallTendency')}
          options={fittedOption ? [fittedOption, ...presetOptions] : presetOptions}
          value={value.fittedDistribution ? 'fitted' : (value.hallTendency ?? defaultTendency)}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
