import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlossaryDefinition } from '@/components/glossary/GlossaryDefinition';
import { Card, Screen, ScreenHeader, ScreenScrollView, Text } from '@/components/ui';
import { GLOSSARY_TERMS } from '@/constants/glossary';

export function GlossaryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('glossary.title')} />
      <ScreenScrollView>
        {GLOSSARY_TERMS.map((term) => (
          <Card key={term} className="gap-1 p-4">
            <Text role="heading" variant="heading">
              {t(`glossary.${term}Title`)}
            </Text>
            <GlossaryDefinition term={term} />
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
