import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelCard } from '@/components/models/ModelCard';
import { ModelCategoryTabs } from '@/components/models/ModelCategoryTabs';
import {
  Chip,
  EmptyState,
  IconButton,
  List,
  Screen,
  ScreenHeader,
  SearchField,
  SectionTitle,
} from '@/components/ui';
import { useModels } from '@/hooks/models/use-models';
import { useRecentMachines } from '@/hooks/play-sessions/use-play-sessions';
import { NO_MODEL_FILTER, type ModelFilter } from '@/utils/models/filter-models';
import { listMachineOptions, type MachineOption } from '@/utils/models/list-machine-options';

export function ModelsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<MachineOption>>(null);
  const [filter, setFilter] = useState(NO_MODEL_FILTER);
  const models = useModels();
  const recentMachines = useRecentMachines().filter(({ modelId }) => models.some(({ id }) => id === modelId));
  const options = listMachineOptions(models, filter.isNewestFirst ? [] : recentMachines, filter);

  function updateFilter(changes: Partial<ModelFilter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderOption({ item: { model, section } }: { item: MachineOption }): ReactElement {
    return (
      <View>
        {section && <SectionTitle title={t(`models.${section}`)} className="px-4 py-2" />}
        {model && (
          <ModelCard model={model} onPress={() => navigation.navigate('Model', { modelId: model.id })} />
        )}
      </View>
    );
  }

  return (
    <Screen hasGlow>
      <ScreenHeader
        title={t('models.title')}
        actions={
          <IconButton
            icon="book-outline"
            label={t('glossary.title')}
            onPress={() => navigation.navigate('Glossary')}
          />
        }
      />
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
      <List
        ref={listRef}
        data={options}
        keyExtractor={({ selection }) => selection.modelId ?? selection.modelName}
        renderItem={renderOption}
        ListHeaderComponent={
          <View className="flex-row items-center justify-between gap-2 px-4 pb-1">
            <SectionTitle title={t('models.modelCount', { count: options.length })} className="shrink" />
            <Chip
              icon="swap-vertical"
              label={t(filter.isNewestFirst ? 'models.newestFirst' : 'models.mostInstalledFirst')}
              onPress={() => updateFilter({ isNewestFirst: !filter.isNewestFirst })}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('playSessions.noModelTitle')}
            message={t('models.noMatchBody')}
            action={{ label: t('models.showAll'), onPress: () => updateFilter(NO_MODEL_FILTER) }}
          />
        }
      />
    </Screen>
  );
}
