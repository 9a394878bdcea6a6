import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { GlossaryTermId } from '@/constants/glossary';
import { DataCounterDiagram } from './DataCounterDiagram';

type GlossaryDefinitionProps = { term: GlossaryTermId };

/** Unless the language is Japanese, the definition starts with the Japanese term, which is what a hall displays. */
export function GlossaryDefinition({ term }: GlossaryDefinitionProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <View className="gap-1.5">
      {i18n.language !== 'ja' && (
        <Text variant="labelSmall" color="onSecondaryContainer">
          {t(`glossary.${term}Title`, { lng: 'ja' })}
        </Text>
      )}
      <Text color="textSecondary">{t(`glossary.${term}Body`)}</Text>
      {term === 'dataCounter' && <DataCounterDiagram />}
    </View>
  );
}
