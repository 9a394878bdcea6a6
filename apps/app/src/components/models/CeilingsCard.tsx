import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { Card, Text } from '@/components/ui';
import { CeilingDetails } from './CeilingDetails';

type CeilingsCardProps = { model: SlotModel };

export function CeilingsCard({ model: { ceilings } }: CeilingsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="px-4 py-1">
      <GlossaryTerm term="ceiling" variant="label" color="textPrimary" />
      {ceilings.map((ceiling) => (
        <CeilingDetails key={ceiling.id} ceiling={ceiling} />
      ))}
      {ceilings.length === 0 && (
        <Text variant="bodySmall" color="textTertiary" className="pb-3">
          {t('models.noCeilings')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-4">
        {ceilings.some(({ resetLimit }) => resetLimit !== undefined) && (
          <GlossaryTerm term="reset" variant="caption" />
        )}
        {ceilings.some(({ countUnit }) => countUnit === 'misses' || countUnit === 'cycles') && (
          <GlossaryTerm term="misses" variant="caption" />
        )}
      </View>
    </Card>
  );
}
