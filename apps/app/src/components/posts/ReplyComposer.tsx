import { MAX_REPLY_LENGTH } from '@rokuscope/shared';
import { type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button, FieldError, MessageInput } from '@/components/ui';
import type { ReplyForm } from '@/hooks/posts/use-reply-form';
import { useIsOnline } from '@/hooks/use-is-online';
import { LengthCounter } from './LengthCounter';

type ReplyComposerProps = { form: ReplyForm; onSend: () => void; inputRef: Ref<TextInput> };

export function ReplyComposer({ form, onSend, inputRef }: ReplyComposerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { text, setText, isValid, isSending, errorMessage } = form;

  return (
    <View className="gap-1 border-t border-border px-4 py-2">
      <FieldError message={errorMessage} />
      <View className="flex-row items-end gap-2">
        <MessageInput
          ref={inputRef}
          placeholder={t('feed.replyPlaceholder')}
          value={text}
          onChangeText={setText}
          readOnly={isSending}
        />
        <Button
          size="small"
          label={t('feed.sendReply')}
          onPress={onSend}
          isDisabled={!isValid || !isOnline}
          isLoading={isSending}
        />
      </View>
      {text !== '' && <LengthCounter text={text} maxLength={MAX_REPLY_LENGTH} />}
    </View>
  );
}
