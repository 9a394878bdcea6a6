import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelCard } from '@/components/models/ModelCard';
import { SearchableModelList } from '@/components/models/SearchableModelList';
import { Chip, EmptyState, IconButton, Screen, ScreenHeader, SectionTitle } from '@/components/ui';
import { useModels } from '@/hooks/models/use-models';
import { useRecentMachines } from '@/hooks/play-sessions/use-play-sessions';
import { NO_MODEL_FILTER } from '@/utils/models/filter-models';
import { listMachineOptions, type MachineOption } from '@/utils/models/list-machine-options';

export function ModelsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_MODEL_FILTER);
  const models = useModels();
  const recentMachines = useRecentMachines().filter(({ modelId }) => models.some(({ id }) => id === modelId));
  const options = listMachineOptions(models, filter.isNewestFirst ? [] : recentMachines, filter);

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
      <SearchableModelList
        models={models}
        filter={filter}
        onChangeFilter={setFilter}
        data={options}
        renderItem={renderOption}
        ListHeaderComponent={
          <View className="flex-row items-center justify-between gap-2 px-4 pb-1">
            <SectionTitle title={t('models.modelCount', { count: options.length })} className="shrink" />
            <Chip
              icon="swap-vertical"
              label={t(filter.isNewestFirst ? 'models.newestFirst' : 'models.mostInstalledFirst')}
              onPress={() => setFilter({ ...filter, isNewestFirst: !filter.isNewestFirst })}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('playSessions.noModelTitle')}
            message={t('models.noMatchBody')}
            action={{ label: t('models.showAll'), onPress: () => setFilter(NO_MODEL_FILTER) }}
          />
        }
      />
    </Screen>
  );
}
