import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon, Text, type TextVariant } from '@/components/ui';
import type { GlossaryTermId } from '@/constants/glossary';
import type { ColorName } from '@/constants/theme';
import { GlossarySheet } from './GlossarySheet';

type GlossaryTermProps = {
  term: GlossaryTermId;
  /** Default: the term's title. */
  label?: string;
  variant?: TextVariant;
  color?: ColorName;
};

/** A term that opens its definition. */
export function GlossaryTerm({
  term,
  label,
  variant = 'bodySmall',
  color = 'textSecondary',
}: GlossaryTermProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = label ?? t(`glossary.${term}Title`);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('glossary.explainTerm', { term: text })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 min-w-11 max-w-full flex-row items-center gap-1 self-start active:opacity-60"
      >
        <Text variant={variant} color={color} className="shrink">
          {text}
        </Text>
        <Icon name="help-circle-outline" size={16} color="textTertiary" />
      </Pressable>
      {isOpen && <GlossarySheet term={term} onClose={() => setIsOpen(false)} />}
    </>
  );
}
