import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftCard } from '@/components/posts/compose/DraftCard';
import { ConfirmSheet, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useDrafts } from '@/hooks/posts/use-drafts';
import { draftCollection } from '@/stores/posts/drafts';

export function DraftsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useDrafts();
  const [draftIdToDelete, setDraftIdToDelete] = useState<string>();

  function deleteDraft(draftId: string): void {
    setDraftIdToDelete(undefined);
    void draftCollection.remove(draftId);
  }

  return (
    <Screen>
      <ScreenHeader title={t('compose.drafts')} />
      {drafts.length === 0 ? (
        <EmptyState
          icon="document-text"
          title={t('compose.noDraftsTitle')}
          message={t('compose.noDraftsBody')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      ) : (
        <FlashList
          data={drafts}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <DraftCard
              draft={item}
              onEdit={() => navigation.navigate('Compose', { draftId: item.id })}
              onDelete={() => setDraftIdToDelete(item.id)}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4 }}
        />
      )}
      {draftIdToDelete !== undefined && (
        <ConfirmSheet
          title={t('compose.deleteTitle')}
          message={t('feed.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteDraft(draftIdToDelete)}
          onClose={() => setDraftIdToDelete(undefined)}
        />
      )}
    </Screen>
  );
}
