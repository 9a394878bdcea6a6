import type { HintOption, SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, OptionRow } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getHintOptionName } from '@/i18n/catalog-labels';
import { formatAllowedSettings } from '@/utils/estimates/describe-hints';
import { hasSameSettings, type HintChange } from '@/utils/estimates/session-hints';

type SuggestedConfirmationProps = {
  model: SlotModel;
  option: HintOption;
  confirmations: number[][];
  onChange: (change: HintChange) => void;
};

/** Offers a strong `suggestsSettings` option as a player-entered confirmation. Renders nothing for other options. */
export function SuggestedConfirmation({
  model,
  option,
  confirmations,
  onChange,
}: SuggestedConfirmationProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { strength, suggestedSettings: allowedSettings } = option;
  if (strength !== 'strong' || !allowedSettings) return null;

  const isConfirmed = confirmations.some((settings) => hasSameSettings(settings, allowedSettings));
  return (
    <Card tone="warning" className="px-3 py-1">
      <OptionRow
        role="checkbox"
        title={t('hints.treatAsConfirmation', {
          meaning: formatAllowedSettings(model, allowedSettings, language),
        })}
        description={t('hints.unverified', { name: getHintOptionName(option, language) })}
        isSelected={isConfirmed}
        onPress={() => onChange({ type: 'confirmation', allowedSettings, isConfirmed: !isConfirmed })}
      />
    </Card>
  );
}
