import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { NATIVE_LANGUAGE_NAMES } from '@/i18n/languages';
import { LanguageSheet } from './LanguageSheet';

export function LanguageChip(): ReactElement {
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip icon="globe-outline" label={NATIVE_LANGUAGE_NAMES[language]} onPress={() => setIsOpen(true)} />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
