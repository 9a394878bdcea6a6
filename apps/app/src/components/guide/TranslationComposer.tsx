import { countCharacters, MAX_TRANSLATION_LENGTH } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';
import { FieldError, IconButton, MessageInput } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useGuideLanguage, useGuideTranslation } from '@/hooks/guide/use-guide';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { TranslationDirectionBar, type TranslationDirection } from './TranslationDirectionBar';

export function TranslationComposer(): ReactElement {
  const { t } = useTranslation();
  const language = useGuideLanguage();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useGuideTranslation();
  const [input, setInput] = useState('');
  const [direction, setDirection] = useState<TranslationDirection>({
    source: language,
    target: language === 'ja' ? 'en' : 'ja',
  });

  const text = input.trim();
  const length = countCharacters(text);
  const isOversized = length > MAX_TRANSLATION_LENGTH;
  const errorMessage = isOversized
    ? t('common.textTooLong', { max: MAX_TRANSLATION_LENGTH, length })
    : error && getErrorMessage(error);

  function submitText(): void {
    Keyboard.dismiss();
    mutate({ text, lang: direction.target }, { onSuccess: () => setInput('') });
  }

  return (
    <View className="gap-2 border-t border-border px-4 pb-2 pt-3">
      <TranslationDirectionBar direction={direction} onChange={setDirection} />
      <View className="flex-row items-end gap-2">
        <MessageInput
          aria-label={t('guide.translationText')}
          placeholder={t('guide.translationText', { lng: direction.source })}
          value={input}
          onChangeText={setInput}
          readOnly={isPending}
          hasError={isOversized}
        />
        {isPending ? (
          <View className="h-11 w-11 justify-center">
            <ActivityIndicator aria-label={t('common.loading')} color={COLORS.primary} />
          </View>
        ) : (
          <IconButton
            color="onPrimary"
            className="bg-primary"
            icon="arrow-up"
            label={t('guide.translate')}
            onPress={submitText}
            isDisabled={!isOnline || length === 0 || isOversized}
          />
        )}
      </View>
      <FieldError message={errorMessage ?? undefined} />
    </View>
  );
}
