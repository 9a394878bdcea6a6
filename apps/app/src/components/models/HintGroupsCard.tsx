import type { SlotModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { Card, Text } from '@/components/ui';
import { HintGroupSection } from './HintGroupSection';

type HintGroupsCardProps = { model: SlotModel };

export function HintGroupsCard({ model }: HintGroupsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="px-4 py-1">
      <GlossaryTerm term="hint" variant="label" color="textPrimary" />
      {model.hintGroups.map((group, index) => (
        <HintGroupSection key={group.id} model={model} group={group} isInitiallyExpanded={index === 0} />
      ))}
      {model.hintGroups.length === 0 && (
        <Text variant="bodySmall" color="textTertiary" className="pb-3">
          {t('models.noHints')}
        </Text>
      )}
    </Card>
  );
}
