import type { MachineModel } from '@rokuscope/shared';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List, SearchField } from '@/components/ui';
import type { ModelFilter } from '@/utils/models/filter-models';
import type { MachineOption } from '@/utils/models/list-machine-options';
import { ModelCategoryTabs } from './ModelCategoryTabs';

type SearchableModelListProps = Omit<FlashListProps<MachineOption>, 'keyExtractor'> & {
  /** The unfiltered models, which determine the category tabs. */
  models: MachineModel[];
  filter: ModelFilter;
  onChangeFilter: (filter: ModelFilter) => void;
};

function getOptionKey({ selection: { modelId, machineKind, modelName } }: MachineOption): string {
  return modelId ?? `${machineKind}:${modelName}`;
}

/** A search field and category tabs above a list, which scrolls to the top when either changes. */
export function SearchableModelList({
  models,
  filter,
  onChangeFilter,
  ...listProps
}: SearchableModelListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<MachineOption>>(null);

  function updateFilter(changes: Partial<ModelFilter>): void {
    onChangeFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <SearchField
        value={filter.query}
        onChangeText={(query) => updateFilter({ query })}
        placeholder={t('playSessions.searchModels')}
        className="mx-4 mb-1"
      />
      <ModelCategoryTabs
        models={models}
        category={filter.category}
        onChange={(category) => updateFilter({ category })}
      />
      <List ref={listRef} keyExtractor={getOptionKey} {...listProps} />
    </>
  );
}
