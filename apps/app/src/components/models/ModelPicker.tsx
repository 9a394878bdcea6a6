import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelRow } from '@/components/models/ModelRow';
import { EmptyState, ListRow, SearchField, SectionTitle, Text } from '@/components/ui';
import { useModels } from '@/hooks/models/use-models';
import { useRecentMachines } from '@/hooks/play-sessions/use-recent-machines';
import { listMachineOptions, type MachineOption } from '@/utils/models/list-machine-options';
import type { MachineSelection } from '@/utils/play-sessions/play-session';

type MachinePickerProps = { onSelect: (selection: MachineSelection) => void };

export function MachinePicker({ onSelect }: MachinePickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const models = useModels();
  const recentMachines = useRecentMachines();
  const query = text.trim();

  function renderOption({
    item: { model, selection },
    index,
  }: {
    item: MachineOption;
    index: number;
  }): ReactElement {
    const isSectionStart = query === '' && (index === 0 || index === recentMachines.length);
    const onPress = (): void => onSelect(selection);
    return (
      <View className="mx-4 border-b border-border">
        {isSectionStart && (
          <SectionTitle
            title={t(index < recentMachines.length ? 'playSessions.recentModels' : 'playSessions.allModels')}
            className="pt-4"
          />
        )}
        {model ? (
          <ModelRow model={model} onPress={onPress} />
        ) : (
          <ListRow title={selection.modelName} onPress={onPress} />
        )}
      </View>
    );
  }

  const unlistedOptions = (['slot', 'pachinko'] as const).map((machineKind) => (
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
        value={text}
        onChangeText={setText}
        placeholder={t('playSessions.searchModels')}
        className="mx-4 mb-1"
      />
      <FlashList
        data={listMachineOptions(models, recentMachines, query)}
        renderItem={renderOption}
        keyExtractor={({ selection }) =>
          selection.modelId ?? `${selection.machineKind}:${selection.modelName}`
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('playSessions.noModelTitle')}
            message={t('playSessions.noModelBody')}
          />
        }
        ListFooterComponent={<View className="p-4">{query === '' ? unlistedHint : unlistedOptions}</View>}
      />
    </>
  );
}
