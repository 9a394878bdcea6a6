import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireMember } from '@/hooks/account/use-account';
import { useModels } from '@/hooks/models/use-models';
import { useRecord, useRecords } from '@/hooks/use-records';
import { estimateCollection } from '@/stores/estimates/estimates';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { createDraft, draftCollection, hasDraftContent, type Draft } from '@/stores/posts/drafts';
import { createSessionReport } from '@/utils/posts/session-report';
import { sortNewestFirst } from '@/utils/sort-newest-first';
import { showToast } from '@/utils/toast';

/** Either a stored draft, or the initial attachments of a new one. */
export type DraftSource = {
  draftId?: string;
  hallId?: string;
  hallName?: string;
  modelId?: string;
  sessionId?: string;
};

export function useDrafts(): Draft[] {
  return sortNewestFirst(useRecords(draftCollection).filter(hasDraftContent), ({ updatedAt }) => updatedAt);
}

/** The draft being edited. On unmount, an empty draft is removed and any other is confirmed as saved. */
export function useEditedDraft({ draftId, sessionId, ...attachments }: DraftSource): Draft {
  const { t } = useTranslation();
  const models = useModels();
  const session = useRecord(playSessionCollection, sessionId);
  const storedDraft = useRecord(draftCollection, draftId);
  const [initialDraft] = useState(
    () =>
      storedDraft ??
      createDraft({
        ...attachments,
        ...(session && createSessionReport(session, models, estimateCollection.listLoaded())),
      }),
  );

  const closeDraft = useEffectEvent(async () => {
    const draft = draftCollection.get(initialDraft.id);
    if (!draft) return;
    if (!hasDraftContent(draft)) await draftCollection.remove(draft.id);
    else if (await draftCollection.save(draft)) showToast('info', t('compose.savedAsDraft'));
  });
  useEffect(() => () => void closeDraft(), []);

  return useRecord(draftCollection, initialDraft.id) ?? initialDraft;
}

/** Returns a function that opens Compose, after sign-in for a guest. */
export function useOpenCompose(source?: DraftSource): () => void {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return () => requireMember(() => navigation.navigate('Compose', source));
}
