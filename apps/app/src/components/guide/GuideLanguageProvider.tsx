import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useGuideLanguage } from '@/hooks/guide/use-guide';
import { i18n } from '@/i18n/i18n';

type GuideLanguageProviderProps = { children: ReactNode };

/** Shows a whole screen in the guide's language, with its banners and sheets. */
export function GuideLanguageProvider({ children }: GuideLanguageProviderProps): ReactElement {
  const language = useGuideLanguage();
  const guideI18n = useMemo(() => i18n.cloneInstance({ lng: language }), [language]);
  return <I18nextProvider i18n={guideI18n}>{children}</I18nextProvider>;
}
