import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

type DiscardInputPromptProps = { onDiscard: () => void; onCancel: () => void };

export function DiscardInputPrompt({ onDiscard, onCancel }: DiscardInputPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 border-t border-border pt-3">
      <Text role="alert" variant="label">
        {t('common.discardInputTitle')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="danger" label={t('common.discard')} onPress={onDiscard} className="grow" />
        <Button variant="secondary" label={t('common.keepEditing')} onPress={onCancel} className="grow" />
      </View>
    </View>
  );
}
