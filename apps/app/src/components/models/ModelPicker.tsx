import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, List, ListRow, SearchField, SectionTitle, Text } from '@/components/ui';
import { useModels } from '@/hooks/models/use-models';
import { useRecentMachines } from '@/hooks/play-sessions/use-play-sessions';
import { NO_MODEL_FILTER, type ModelFilter } from '@/utils/models/filter-models';
import { listMachineOptions, type MachineOption } from '@/utils/models/list-machine-options';
import type { MachineKind, MachineSelection } from '@/utils/play-sessions/play-session';
import { ModelCategoryTabs } from './ModelCategoryTabs';
import { ModelRow } from './ModelRow';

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
  const listRef = useRef<FlashListRef<MachineOption>>(null);
  const [filter, setFilter] = useState(NO_MODEL_FILTER);
  const models = useModels().filter(({ kind }) => kinds.includes(kind));
  const recentMachines = useRecentMachines().filter(
    ({ modelId, machineKind }) => kinds.includes(machineKind) && (allowsUnlisted || modelId !== null),
  );
  const query = filter.query.trim();

  function updateFilter(changes: Partial<ModelFilter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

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
    <>
      <SearchField
        value={filter.query}
        onChangeText={(text) => updateFilter({ query: text })}
        placeholder={t('playSessions.searchModels')}
        className="mx-4 mb-1"
      />
      <ModelCategoryTabs
        models={models}
        category={filter.category}
        onChange={(category) => updateFilter({ category })}
      />
      <List
        ref={listRef}
        data={listMachineOptions(models, recentMachines, filter)}
        renderItem={renderOption}
        keyExtractor={({ selection }) =>
          selection.modelId ?? `${selection.machineKind}:${selection.modelName}`
        }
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
    </>
  );
}
