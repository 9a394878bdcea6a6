import {
  getHintGroupEffect,
  sumValues,
  type HintGroup,
  type HintOption,
  type SlotModel,
} from '@rokuscope/shared';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getHintGroupName } from '@/i18n/catalog-labels';
import { formatConfirmationSource } from '@/utils/estimates/describe-hints';
import type { Confirmation, HintChange, SessionHints } from '@/utils/estimates/session-hints';
import { HintTile } from './HintTile';
import { SuggestedConfirmation } from './SuggestedConfirmation';

const EFFECT_TONES = { rates: 'success', confirmations: 'secondary', none: 'neutral' } as const;

type HintGroupGridProps = {
  model: SlotModel;
  group: HintGroup;
  hints: SessionHints;
  contradiction: Confirmation[];
  isDisabled: boolean;
  onChange: (change: HintChange) => void;
};

export function HintGroupGrid({
  model,
  group,
  hints,
  contradiction,
  isDisabled,
  onChange,
}: HintGroupGridProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const effect = getHintGroupEffect(group);
  const counts = hints.hintCounts[group.id] ?? {};
  const totalCount = sumValues(Object.values(counts));
  const seenOptions = group.options.filter(({ id }) => counts[id] > 0);

  function tallyOption(option: HintOption, delta: 1 | -1): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    onChange({ type: 'hint', groupId: group.id, optionId: option.id, delta });
  }

  function describeContradiction(option: HintOption): string | undefined {
    const others = contradiction.filter(({ hint }) => hint?.option !== option);
    if (others.length === contradiction.length) return undefined;
    const names = others.map((confirmation) => formatConfirmationSource(t, confirmation, language));
    return t('hints.contradicts', { names: names.join(' + ') });
  }

  return (
    <View testID={`hint-group-${group.id}`} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text role="heading" variant="label" className="shrink">
          {getHintGroupName(group, language)}
          {totalCount > 0 && (
            <Text variant="caption" color="textTertiary">
              {`  ${t('hints.total', { total: totalCount })}`}
            </Text>
          )}
        </Text>
        <Tag tone={EFFECT_TONES[effect]} label={t(`hints.${effect}Effect`)} />
      </View>
      {group.hasRates && (
        <Text variant="caption" color="textTertiary">
          {t('hints.tallyEveryOutcome')}
        </Text>
      )}
      <View className="-mx-1 flex-row flex-wrap">
        {group.options.map((option) => (
          <HintTile
            key={option.id}
            model={model}
            option={option}
            count={counts[option.id] ?? 0}
            contradictionText={describeContradiction(option)}
            isDisabled={isDisabled}
            onTally={(delta) => tallyOption(option, delta)}
          />
        ))}
      </View>
      {!isDisabled &&
        seenOptions.map((option) => (
          <SuggestedConfirmation
            key={option.id}
            model={model}
            option={option}
            confirmations={hints.confirmations}
            onChange={onChange}
          />
        ))}
    </View>
  );
}
