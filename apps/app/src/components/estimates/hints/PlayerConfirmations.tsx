import type { SlotModel } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, Card, Chip, IconBadge, IconButton, ListRow, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatAllowedSettings } from '@/utils/estimates/describe-hints';
import { hasSameSettings, listConfirmationChoices, type HintChange } from '@/utils/estimates/session-hints';

type PlayerConfirmationsProps = {
  model: SlotModel;
  confirmations: number[][];
  isDisabled: boolean;
  onChange: (change: HintChange) => void;
};

/** Lists, adds and removes the confirmations that the catalogue lacks. */
export function PlayerConfirmations({
  model,
  confirmations,
  isDisabled,
  onChange,
}: PlayerConfirmationsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isAdding, setIsAdding] = useState(false);
  const choices = listConfirmationChoices(model).filter(
    (choice) => !confirmations.some((settings) => hasSameSettings(settings, choice)),
  );

  function addConfirmation(allowedSettings: number[]): void {
    setIsAdding(false);
    onChange({ type: 'confirmation', allowedSettings, isConfirmed: true });
  }

  function renderConfirmation(allowedSettings: number[]): ReactElement {
    const name = formatAllowedSettings(model, allowedSettings, language);
    return (
      <View key={name} className="flex-row items-center gap-3 border-b border-border py-2">
        <IconBadge icon="trophy" tone="warning" size={36} />
        <View className="flex-1">
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="textTertiary">
            {t('hints.enteredByPlayer')}
          </Text>
        </View>
        <IconButton
          icon="close-circle-outline"
          label={t('hints.remove', { name })}
          isDisabled={isDisabled}
          onPress={() => onChange({ type: 'confirmation', allowedSettings, isConfirmed: false })}
          className="-mr-2"
        />
      </View>
    );
  }

  return (
    <Card className="px-3">
      {confirmations.map(renderConfirmation)}
      <ListRow
        icon="add"
        tone="primary"
        title={t('hints.addUnlisted')}
        isDisabled={isDisabled}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <BottomSheet title={t('hints.addUnlisted')} onClose={() => setIsAdding(false)}>
          <Text variant="bodySmall" color="textSecondary">
            {t('hints.addUnlistedBody')}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {choices.map((choice) => (
              <Chip
                key={choice.join()}
                label={formatAllowedSettings(model, choice, language)}
                onPress={() => addConfirmation(choice)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </Card>
  );
}
