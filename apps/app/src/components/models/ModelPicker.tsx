import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, ListRow, SectionTitle, Text } from '@/components/ui';
import { useModels } from '@/hooks/models/use-models';
import { useRecentMachines } from '@/hooks/play-sessions/use-play-sessions';
import { NO_MODEL_FILTER } from '@/utils/models/filter-models';
import { listMachineOptions, type MachineOption } from '@/utils/models/list-machine-options';
import type { MachineKind, MachineSelection } from '@/utils/play-sessions/play-session';
import { ModelRow } from './ModelRow';
import { SearchableModelList } from './SearchableModelList';

const MACHINE_KINDS: MachineKind[] = ['slot', 'pachinko'];

export type ModelPickerProps = {
  onSelect: (selection: MachineSelection) => void;
  /** Default: slots and pachinko machines. */
  kinds?: MachineKind[];
  /** Also offers the typed name, for a machine outside the catalogue. */
  allowsUnlisted?: boolean;
};

export function ModelPicker({
  onSelect,
  kinds = MACHINE_KINDS,
  allowsUnlisted = false,
}: ModelPickerProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_MODEL_FILTER);
  const models = useModels().filter(({ kind }) => kinds.includes(kind));
  const recentMachines = useRecentMachines().filter(
    ({ modelId, machineKind }) => kinds.includes(machineKind) && (allowsUnlisted || modelId !== null),
  );
  const query = filter.query.trim();

  function renderOption({ item: { model, selection, section } }: { item: MachineOption }): ReactElement {
    const onPress = (): void => onSelect(selection);
    return (
      <View className="mx-4 border-b border-border">
        {section && <SectionTitle title={t(`models.${section}`)} className="pt-4" />}
        {model ? (
          <ModelRow model={model} onPress={onPress} />
        ) : (
          <ListRow title={selection.modelName} onPress={onPress} />
        )}
      </View>
    );
  }

  const unlistedOptions = kinds.map((machineKind) => (
    <ListRow
      key={machineKind}
      icon="create-outline"
      title={t('playSessions.useUnlistedModel', { name: query })}
      description={t(`playSessions.${machineKind}`)}
      onPress={() => onSelect({ modelId: null, modelName: query, machineKind })}
    />
  ));
  const unlistedHint = (
    <Text variant="caption" color="textTertiary" className="text-center">
      {t('playSessions.unlistedModelHint')}
    </Text>
  );

  return (
    <SearchableModelList
      models={models}
      filter={filter}
      onChangeFilter={setFilter}
      data={listMachineOptions(models, recentMachines, filter)}
      renderItem={renderOption}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('playSessions.noModelTitle')}
          message={t(allowsUnlisted ? 'playSessions.noModelBody' : 'models.noMatchBody')}
        />
      }
      ListFooterComponent={
        <View className="p-4">{allowsUnlisted && (query === '' ? unlistedHint : unlistedOptions)}</View>
      }
    />
  );
}
