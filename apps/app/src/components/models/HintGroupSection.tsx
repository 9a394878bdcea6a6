import type { HintGroup, SlotModel } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Tag, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getHintGroupName } from '@/i18n/catalog-labels';
import { HintOptionRow } from './HintOptionRow';
import { SettingBadge } from './SettingBadge';

type HintGroupSectionProps = { model: SlotModel; group: HintGroup; isInitiallyExpanded: boolean };

export function HintGroupSection({ model, group, isInitiallyExpanded }: HintGroupSectionProps): ReactElement {
  const { t } = useTranslation();
  const name = getHintGroupName(group, useLanguage());
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View className="border-t border-border">
      <Pressable
        role="button"
        aria-label={name}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2 py-2 active:opacity-60"
      >
        <Text variant="labelSmall" className="flex-1">
          {name}
        </Text>
        {group.hasRates && <Tag tone="success" label={t('models.hasRates')} />}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textTertiary" />
      </Pressable>
      {isExpanded && (
        <View className="-mx-2 pb-3">
          {group.hasRates && (
            <View className="gap-1.5 px-2 pb-2">
              <Text variant="caption" color="textTertiary">
                {t(group.isEstimate ? 'models.estimatedHintRates' : 'models.hintRates')}
              </Text>
              <View aria-hidden className="flex-row">
                {model.settings.map((setting) => (
                  <View key={setting} className="flex-1 items-end">
                    <SettingBadge model={model} setting={setting} />
                  </View>
                ))}
              </View>
            </View>
          )}
          {group.options.map((option, index) => (
            <HintOptionRow key={option.id} model={model} option={option} isShaded={index % 2 === 0} />
          ))}
        </View>
      )}
    </View>
  );
}
