import { hashKey, noop } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { getErrorResponse, isClientError } from '@/api/api-error';
import { createPost, getPost, type Post, type PostRequest } from '@/api/generated/client';
import { POST_LISTS_KEY } from '@/api/post-cache';
import { queryClient } from '@/api/query-client';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/utils/toast';
import { draftCollection, updateStoredDraft, type Draft } from './drafts';

type PublicationState = 'sending' | 'published';

/** The state of each draft, by id. It is global, because a request continues after its Compose screen has closed. */
export const publicationStore = createStore<Record<string, PublicationState | undefined>>(() => ({}));

export function getPublicationState(draftId: string): PublicationState | undefined {
  return publicationStore.getState()[draftId];
}

function createPostRequest(draft: Draft): PostRequest {
  const { id, hallId, modelId, tag, playReport, lottery = null } = draft;
  return {
    id,
    text: draft.text.trim(),
    photos: draft.photosLocal.map((fileName) => draft.photoUrls[fileName]),
    hallId,
    modelId,
    tag,
    playReport,
    lottery: tag === 'lottery' ? lottery : null,
  };
}

function hashContent({
  text,
  photos,
  hallId,
  modelId,
  tag,
  playReport,
  lottery,
}: Post | PostRequest): string {
  return hashKey([text, photos, hallId, modelId, tag, playReport, lottery]);
}

async function completePublication(draftId: string): Promise<void> {
  const removal = draftCollection.remove(draftId);
  publicationStore.setState({ [draftId]: 'published' });
  void queryClient.invalidateQueries({ queryKey: POST_LISTS_KEY });
  showToast('success', i18n.t('compose.published'));
  await removal;
}

async function findPost(postId: string): Promise<Post | undefined> {
  return getPost(postId).catch((error: unknown) => {
    if (getErrorResponse(error)?.code === 'not_found') return undefined;
    throw error;
  });
}

/**
 * Looks up the post with `draftId`, and removes the draft when the post has the same content. When the post is
 * missing or the draft was edited since, the draft is kept and isUnconfirmed is cleared.
 */
async function reconcileDraft(draftId: string): Promise<void> {
  const post = await findPost(draftId);
  const draft = draftCollection.get(draftId);
  if (!draft) return;
  if (post && hashContent(post) === hashContent(createPostRequest(draft)))
    return completePublication(draftId);
  if (post) showToast('info', i18n.t('errors.already_published'));
  await updateStoredDraft(draftId, { isUnconfirmed: false });
}

/** Reconciles the drafts that `isMatch` selects, except those in the state 'sending', which sendDraft resolves. */
export async function reconcileDrafts(isMatch: (draft: Draft) => boolean): Promise<void> {
  for (const { id } of draftCollection.listLoaded().filter(isMatch)) {
    if (getPublicationState(id) !== 'sending') await reconcileDraft(id);
  }
}

/** Publishes a stored draft whose photos are uploaded. Rejects unless the post is known to be public. */
export async function sendDraft(draft: Draft): Promise<void> {
  const { id, isUnconfirmed: wasUnconfirmed } = draft;
  publicationStore.setState({ [id]: 'sending' });
  await updateStoredDraft(id, { isUnconfirmed: true });
  try {
    await createPost(createPostRequest(draft));
    await completePublication(id);
  } catch (error) {
    if (isClientError(error)) await updateStoredDraft(id, { isUnconfirmed: wasUnconfirmed });
    else await reconcileDraft(id).catch(noop);
    if (getPublicationState(id) === 'published') return;
    publicationStore.setState({ [id]: undefined });
    throw error;
  }
}
