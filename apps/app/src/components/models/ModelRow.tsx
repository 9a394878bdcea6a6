import type { MachineModel } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { getModelName } from '@/i18n/catalog-labels';
import { joinDetails } from '@/utils/join-details';
import { ModelTypeTag } from './ModelTypeTag';

type ModelRowProps = { model: MachineModel; onPress: () => void };

export function ModelRow({ model, onPress }: ModelRowProps): ReactElement {
  const language = useLanguage();
  // A visitor needs the Japanese name to recognise the machine's sign.
  const description = joinDetails(
    language === 'ja' ? model.maker : model.name,
    model.releaseDate?.slice(0, 4),
  );
  return (
    <ListRow
      title={getModelName(model, language)}
      description={description}
      accessory={<ModelTypeTag model={model} />}
      onPress={onPress}
    />
  );
}
