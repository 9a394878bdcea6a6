import type { MachineModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getModelName } from '@/i18n/catalog-labels';
import { describeModel } from '@/utils/models/describe-model';
import { ModelTypeTag } from './ModelTypeTag';

type ModelRowProps = { model: MachineModel; onPress: () => void };

export function ModelRow({ model, onPress }: ModelRowProps): ReactElement {
  const language = useLanguage();
  return (
    <ListRow
      title={getModelName(model, language)}
      description={describeModel(model, language)}
      accessory={<ModelTypeTag model={model} />}
      onPress={onPress}
    />
  );
}
