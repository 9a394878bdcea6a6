import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button } from '@/components/ui';
import type { GlossaryTermId } from '@/constants/glossary';
import { GlossaryDefinition } from './GlossaryDefinition';

type GlossarySheetProps = { term: GlossaryTermId; onClose: () => void };

export function GlossarySheet({ term, onClose }: GlossarySheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openGlossary(): void {
    onClose();
    navigation.navigate('Glossary');
  }

  return (
    <BottomSheet
      title={t(`glossary.${term}Title`)}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="book-outline"
          label={t('glossary.showAll')}
          onPress={openGlossary}
        />
      }
    >
      <GlossaryDefinition term={term} />
    </BottomSheet>
  );
}
