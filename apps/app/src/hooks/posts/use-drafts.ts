import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireMember } from '@/hooks/account/use-account';
import { useModels } from '@/hooks/models/use-models';
import { useRecord, useRecords } from '@/hooks/use-records';
import type { MessageKey } from '@/i18n/i18n';
import { estimateCollection } from '@/stores/estimates/estimates';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { getPublicationState } from '@/stores/posts/draft-publication';
import { createDraft, draftCollection, hasDraftContent, type Draft } from '@/stores/posts/drafts';
import { createSessionReport } from '@/utils/posts/session-report';
import { sortNewestFirst } from '@/utils/sort-newest-first';
import { showToast } from '@/utils/toast';

/** `draftId` selects a stored draft. When no draft has that id, the other fields give the attachments of a new one. */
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

function getClosingMessageKey({ id, isUnconfirmed }: Draft): MessageKey {
  if (getPublicationState(id) === 'sending') return 'compose.stillSending';
  return isUnconfirmed ? 'compose.unconfirmedTitle' : 'compose.savedAsDraft';
}

/**
 * Returns the draft being edited. On unmount, an empty draft is removed. For any other unpublished draft, a toast
 * says whether it is saved, still being sent or unconfirmed.
 */
export function useEditedDraft({ draftId, sessionId, ...attachments }: DraftSource): Draft {
  const { t } = useTranslation();
  const models = useModels();
  const session = useRecord(playSessionCollection, sessionId);
  const storedDraft = useRecord(draftCollection, draftId);
  const [initialDraft] = useState(
    () =>
      storedDraft ??
      createDraft({
        id: draftId,
        ...attachments,
        ...(session && createSessionReport(session, models, estimateCollection.listLoaded())),
      }),
  );

  const closeDraft = useEffectEvent(async () => {
    const draft = draftCollection.get(initialDraft.id);
    if (!draft) return;
    if (!hasDraftContent(draft)) await draftCollection.remove(draft.id);
    else if ((await draftCollection.save(draft)) && getPublicationState(draft.id) !== 'published')
      showToast('info', t(getClosingMessageKey(draft)));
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
