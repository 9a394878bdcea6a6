import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BottomSheet, EmptyState, ListRow, SearchField, Text } from '@/components/ui';
import { useModels } from '@/hooks/models/use-models';
import { useRecentMachines } from '@/hooks/play-sessions/use-recent-machines';
import { listMachineOptions } from '@/utils/models/list-machine-options';
import { ModelRow } from './ModelRow';

/** A sheet's content is not virtualised. */
const MAX_ROW_COUNT = 20;

type ModelPickerSheetProps = {
  hasSelection: boolean;
  onSelect: (modelId: string | null) => void;
  onClose: () => void;
};

export function ModelPickerSheet({ hasSelection, onSelect, onClose }: ModelPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const matches = listMachineOptions(useModels(), useRecentMachines(), query).flatMap(
    ({ model }) => model ?? [],
  );
  const rows = matches.slice(0, MAX_ROW_COUNT);
  return (
    <BottomSheet title={t('models.field')} onClose={onClose}>
      {/* A constant height keeps the search field still while the results change. */}
      <View className="gap-3" style={{ minHeight: windowHeight * 0.9 }}>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('playSessions.searchModels')} />
        <View>
          {hasSelection && (
            <ListRow
              icon="close"
              tone="neutral"
              title={t('models.clearSelection')}
              accessory={false}
              onPress={() => onSelect(null)}
            />
          )}
          {rows.map((model) => (
            <ModelRow key={model.id} model={model} onPress={() => onSelect(model.id)} />
          ))}
          {matches.length === 0 && (
            <EmptyState
              icon="search"
              title={t('playSessions.noModelTitle')}
              message={t('models.noMatchBody')}
            />
          )}
        </View>
        {matches.length > rows.length && (
          <Text variant="caption" color="textTertiary" className="text-center">
            {t('models.searchForMore')}
          </Text>
        )}
      </View>
    </BottomSheet>
  );
}
