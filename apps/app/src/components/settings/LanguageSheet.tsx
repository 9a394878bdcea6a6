import { LANGUAGES } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { NATIVE_LANGUAGE_NAMES } from '@/i18n/languages';
import { updateDevice } from '@/stores/settings/device';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: NATIVE_LANGUAGE_NAMES[value] }));

type LanguageSheetProps = { onClose: () => void };

export function LanguageSheet({ onClose }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <OptionSheet
      title={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onSelect={(uiLanguage) => updateDevice({ uiLanguage })}
      onClose={onClose}
    />
  );
}
