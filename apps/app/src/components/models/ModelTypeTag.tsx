import type { MachineModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';

type ModelTypeTagProps = { model: MachineModel };

export function ModelTypeTag({ model }: ModelTypeTagProps): ReactElement {
  const { t } = useTranslation();
  if (model.kind === 'pachinko') return <Tag tone="warning" label={t('playSessions.pachinko')} />;

  const labels: Record<string, string> = {
    A: t('playSessions.typeA'),
    'smart AT': t('playSessions.smartSlot'),
  };
  return (
    <Tag
      tone={model.gameBasis === 'totalGames' ? 'primary' : 'secondary'}
      label={labels[model.machineType] ?? model.machineType}
    />
  );
}
