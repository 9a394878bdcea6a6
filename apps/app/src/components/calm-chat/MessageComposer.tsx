import { countCharacters, MAX_CALM_MESSAGE_LENGTH } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, MessageInput, Text } from '@/components/ui';
import { useStoredValue } from '@/hooks/use-records';
import { calmDraftValue, saveCalmDraft } from '@/stores/calm-chat/calm-messages';

type MessageComposerProps = { isPending: boolean; onSend: (text: string) => void };

export function MessageComposer({ isPending, onSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const draft = useStoredValue(calmDraftValue)?.text ?? '';
  const text = draft.trim();
  const length = countCharacters(text);
  const isTooLong = length > MAX_CALM_MESSAGE_LENGTH;

  function sendDraft(): void {
    onSend(text);
    saveCalmDraft('');
  }

  return (
    <View className="gap-1.5 px-4 pb-2 pt-1">
      <View className="flex-row items-end gap-2">
        <MessageInput
          placeholder={t('calm.placeholder')}
          value={draft}
          onChangeText={saveCalmDraft}
          hasError={isTooLong}
        />
        <IconButton
          icon="arrow-up"
          color="onPrimary"
          label={t('calm.send')}
          isDisabled={length === 0 || isTooLong || isPending}
          onPress={sendDraft}
          className="bg-secondary"
        />
      </View>
      {isTooLong && (
        <Text role="alert" variant="caption" color="error" className="text-center">
          {t('common.textTooLong', { max: MAX_CALM_MESSAGE_LENGTH, length })}
        </Text>
      )}
    </View>
  );
}
