import { useNavigation } from '@react-navigation/native';
import type { MachineModel } from '@rokuscope/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelCard } from '@/components/models/ModelCard';
import { Chip, ChipTabs, EmptyState, Screen, ScreenHeader, SearchField, SectionTitle } from '@/components/ui';
import { useModels } from '@/hooks/models/use-models';
import { filterModels, MODEL_CATEGORIES, type ModelFilter } from '@/utils/models/filter-models';

const NO_FILTER: ModelFilter = { query: '', category: null, isNewestFirst: false };

export function ModelsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<MachineModel>>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const models = filterModels(useModels(), filter);

  function updateFilter(changes: Partial<ModelFilter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen hasGlow>
      <ScreenHeader title={t('models.title')} />
      <SearchField
        value={filter.query}
        onChangeText={(query) => updateFilter({ query })}
        placeholder={t('playSessions.searchModels')}
        className="mx-4 mb-1"
      />
      <ChipTabs
        options={[null, ...MODEL_CATEGORIES].map((value) => ({
          value,
          label: t(`models.${value ?? 'all'}`),
        }))}
        value={filter.category}
        onChange={(category) => updateFilter({ category })}
      />
      <FlashList
        ref={listRef}
        data={models}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ModelCard model={item} onPress={() => navigation.navigate('Model', { modelId: item.id })} />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="flex-row items-center justify-between gap-2 px-4 pb-1">
            <SectionTitle title={t('models.modelCount', { modelCount: models.length })} className="shrink" />
            <Chip
              icon="swap-vertical"
              label={t('models.newestFirst')}
              isSelected={filter.isNewestFirst}
              onPress={() => updateFilter({ isNewestFirst: !filter.isNewestFirst })}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('playSessions.noModelTitle')}
            message={t('models.noMatchBody')}
            action={{ label: t('models.showAll'), onPress: () => updateFilter(NO_FILTER) }}
          />
        }
      />
    </Screen>
  );
}
