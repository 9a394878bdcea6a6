import type { HintReference, SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HintSwatch } from '@/components/models/HintSwatch';
import { BottomSheet, ListRow, SectionTitle, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getHintGroupName, getHintMeaning, getHintOptionName } from '@/i18n/catalog-labels';

type HintPickerSheetProps = {
  model: SlotModel;
  onSelect: (hint: HintReference) => void;
  onClose: () => void;
};

/** A single choice among a model's hints, which closes on selection. */
export function HintPickerSheet({ model, onSelect, onClose }: HintPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  function selectHint(hint: HintReference): void {
    onClose();
    onSelect(hint);
  }

  return (
    <BottomSheet title={t('hints.pickerTitle')} onClose={onClose}>
      {model.hintGroups.map((group) => (
        <View key={group.id}>
          <SectionTitle title={getHintGroupName(group, language)} />
          {group.hasRates && (
            <Text variant="caption" color="success">
              {t('hints.tallyEveryOutcome')}
            </Text>
          )}
          {group.options.map((option) => (
            <ListRow
              key={option.id}
              title={getHintOptionName(option, language)}
              description={getHintMeaning(model, option, language)}
              accessory={<HintSwatch option={option} />}
              onPress={() => selectHint({ groupId: group.id, optionId: option.id })}
            />
          ))}
        </View>
      ))}
    </BottomSheet>
  );
}
