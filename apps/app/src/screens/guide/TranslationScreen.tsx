import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SpeechFailureNotice } from '@/components/guide/SpeechFailureNotice';
import { TranslationCard } from '@/components/guide/TranslationCard';
import { TranslationComposer } from '@/components/guide/TranslationComposer';
import {
  ConfirmSheet,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '@/components/ui';
import { useSpeech } from '@/hooks/guide/use-speech';
import { useRecords } from '@/hooks/use-records';
import { translationCollection, truncateTranslations } from '@/stores/guide/translations';
import { sortNewestFirst } from '@/utils/sort-newest-first';

export function TranslationScreen(): ReactElement {
  const { t } = useTranslation();
  const speech = useSpeech();
  const translations = sortNewestFirst(useRecords(translationCollection), ({ createdAt }) => createdAt);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const hasHistory = translations.length > 0;

  function clearHistory(): void {
    speech.stopSpeaking();
    truncateTranslations(0);
    setIsConfirmingClear(false);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('guide.translate')}
        actions={
          hasHistory && (
            <IconButton
              icon="trash-outline"
              label={t('guide.clearHistory')}
              onPress={() => setIsConfirmingClear(true)}
            />
          )
        }
      />
      {hasHistory ? (
        // A new translation changes the key, which remounts the list at scroll offset 0.
        <FlashList
          key={translations[0].id}
          data={translations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TranslationCard translation={item} speech={speech} />}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="language"
            tone="warning"
            title={t('guide.emptyHistoryTitle')}
            message={t('guide.emptyHistoryBody')}
          />
        </ScreenScrollView>
      )}
      <SpeechFailureNotice failure={speech.failure} />
      <TranslationComposer />
      {isConfirmingClear && (
        <ConfirmSheet
          title={t('guide.clearHistory')}
          message={t('guide.clearHistoryBody')}
          confirmLabel={t('common.delete')}
          onConfirm={clearHistory}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}
