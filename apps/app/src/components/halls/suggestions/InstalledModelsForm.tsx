import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HallDetail, InstalledModel } from '@/api/generated/client';
import { InstalledModelRow } from '@/components/halls/InstalledModelRow';
import { Button, EmptyState, IconButton, Text } from '@/components/ui';
import { useHallSuggestion } from '@/hooks/halls/suggestions/use-hall-suggestion';
import { InstalledModelSheet } from './InstalledModelSheet';
import { ReviewNote } from './ReviewNote';
import { SuggestionFormLayout } from './SuggestionFormLayout';

const NEW_ENTRY: InstalledModel = { modelId: null, modelName: '', units: null };

type InstalledModelsFormProps = { hall: HallDetail };

/** Sending the list without an edit is allowed, and confirms the current list. */
export function InstalledModelsForm({ hall }: InstalledModelsFormProps): ReactElement {
  const { t } = useTranslation();
  const suggestion = useHallSuggestion();
  // The first edit fixes baseModels. Otherwise a model that a later refetch of `hall` adds would be sent as a removal.
  const [edit, setEdit] = useState<{ baseModels: InstalledModel[]; entries: InstalledModel[] }>();
  const [openEntry, setOpenEntry] = useState<InstalledModel>();
  const { baseModels, entries } = edit ?? { baseModels: hall.installedModels, entries: hall.installedModels };
  const setEditedEntries = (editedEntries: InstalledModel[]): void =>
    setEdit({ baseModels, entries: editedEntries });
  const getOtherEntries = ({ modelName }: InstalledModel): InstalledModel[] =>
    entries.filter((entry) => entry.modelName !== modelName);

  function saveEntry(savedEntry: InstalledModel): void {
    setEditedEntries(
      openEntry === NEW_ENTRY
        ? [savedEntry, ...entries]
        : entries.map((entry) => (entry.modelName === openEntry?.modelName ? savedEntry : entry)),
    );
    setOpenEntry(undefined);
  }

  return (
    <SuggestionFormLayout
      suggestion={suggestion}
      hasInput={edit !== undefined}
      isDisabled={entries.length === 0}
      onSubmit={() =>
        suggestion.mutate({ kind: 'installedModels', hallId: hall.id, installedModels: entries, baseModels })
      }
    >
      <FlashList
        data={entries}
        keyExtractor={({ modelName }) => modelName}
        renderItem={({ item }) => (
          <View className="flex-row items-center border-b border-border py-0.5">
            <IconButton
              icon="remove-circle"
              color="error"
              label={t('hallSuggestions.removeModel', { name: item.modelName })}
              onPress={() => setEditedEntries(getOtherEntries(item))}
              className="-ml-2"
            />
            <View className="flex-1">
              <InstalledModelRow installedModel={item} onPress={() => setOpenEntry(item)} />
            </View>
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-3 py-1">
            {entries.length > 0 && (
              <Text variant="bodySmall" color="textSecondary">
                {t('hallSuggestions.modelsHint')}
              </Text>
            )}
            <Button
              variant="secondary"
              icon="add"
              label={t('hallSuggestions.addModel')}
              onPress={() => setOpenEntry(NEW_ENTRY)}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="list"
            title={t('hallSuggestions.noModelsTitle')}
            message={t('hallSuggestions.noModelsBody')}
          />
        }
        ListFooterComponent={
          <View className="py-4">
            <ReviewNote />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16 }}
      />
      {openEntry && (
        <InstalledModelSheet
          entry={openEntry}
          otherEntries={getOtherEntries(openEntry)}
          onSave={saveEntry}
          onClose={() => setOpenEntry(undefined)}
        />
      )}
    </SuggestionFormLayout>
  );
}
