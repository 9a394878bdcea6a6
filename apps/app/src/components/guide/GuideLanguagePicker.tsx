import { LANGUAGES } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui';
import { useGuideLanguage } from '@/hooks/guide/use-guide';
import { NATIVE_LANGUAGE_NAMES } from '@/i18n/languages';
import { setGuideLanguage } from '@/stores/guide/guide-language';

/** Wraps instead of scrolling, so that a visitor who cannot read the screen still sees their language. */
export function GuideLanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const language = useGuideLanguage();
  return (
    <View role="tablist" aria-label={t('guide.language')} className="flex-row flex-wrap gap-x-2">
      {LANGUAGES.map((option) => (
        <Chip
          key={option}
          role="tab"
          label={NATIVE_LANGUAGE_NAMES[option]}
          isSelected={option === language}
          onPress={() => setGuideLanguage(option)}
        />
      ))}
    </View>
  );
}
