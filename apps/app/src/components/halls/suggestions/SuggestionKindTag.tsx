import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HallChange } from '@/api/generated/client';
import { Tag } from '@/components/ui';

const KIND_TAGS = {
  hours: { messageKey: 'halls.hours', icon: 'time', tone: 'secondary' },
  machineCounts: { messageKey: 'hallSuggestions.machineCounts', icon: 'grid', tone: 'secondary' },
  installedModels: { messageKey: 'halls.installedModels', icon: 'list', tone: 'secondary' },
  position: { messageKey: 'hallSuggestions.position', icon: 'locate', tone: 'info' },
  closure: { messageKey: 'hallSuggestions.status', icon: 'business', tone: 'warning' },
  newHall: { messageKey: 'hallSuggestions.newHall', icon: 'storefront', tone: 'info' },
} as const;

type SuggestionKindTagProps = { kind: HallChange['kind'] };

export function SuggestionKindTag({ kind }: SuggestionKindTagProps): ReactElement {
  const { t } = useTranslation();
  const { messageKey, icon, tone } = KIND_TAGS[kind];
  return <Tag tone={tone} icon={icon} label={t(messageKey)} />;
}
