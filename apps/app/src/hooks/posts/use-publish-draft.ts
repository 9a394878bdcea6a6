import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorResponse } from '@/api/api-error';
import { createPost, uploadMedia } from '@/api/generated/client';
import { POST_LISTS_KEY } from '@/api/post-cache';
import { useAdapters } from '@/hooks/use-adapters';
import { draftCollection, saveDraft, type Draft } from '@/stores/posts/drafts';
import { showToast } from '@/utils/toast';

const UPLOAD_TIMEOUT_MS = 120_000;

type DraftPublication = {
  publishDraft: () => void;
  isPublishing: boolean;
  /** From 0 to 1, over all photos. */
  uploadProgress: number;
  error: Error | null;
};

/**
 * Stores the draft, sends it and removes it. `onDone` runs after that, or after storing it when offline.
 * Unmounting aborts the requests and keeps the draft.
 */
export function usePublishDraft(draft: Draft, onDone: () => void): DraftPublication {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const queryClient = useQueryClient();
  const [uploadProgress, setUploadProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function uploadPhoto(photoIndex: number, signal: AbortSignal): Promise<string> {
    const file = await files.createUploadPart(files.getFileUri(draft.photosLocal[photoIndex]));
    const { url } = await uploadMedia(
      { file },
      {
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) =>
          setUploadProgress((photoIndex + progress) / draft.photosLocal.length),
      },
    );
    return url;
  }

  async function sendDraft(uploadedUrls: Draft['photoUrls'], signal: AbortSignal): Promise<void> {
    const { id, text, photosLocal, hallId, modelId, tag, playReport } = draft;
    const photoUrls = { ...uploadedUrls };
    setUploadProgress(0);
    for (const [photoIndex, fileName] of photosLocal.entries()) {
      if (!photoUrls[fileName]) photoUrls[fileName] = await uploadPhoto(photoIndex, signal);
      setUploadProgress((photoIndex + 1) / photosLocal.length);
      await saveDraft(draft, { photoUrls: { ...photoUrls } });
    }
    const photos = photosLocal.map((fileName) => photoUrls[fileName]);
    await createPost({ id, text, photos, hallId, modelId, tag, playReport }, { signal });
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (signal: AbortSignal) => {
      await saveDraft(draft);
      if (!onlineManager.isOnline()) return;
      await sendDraft(draft.photoUrls, signal).catch((cause: unknown) => {
        // The server removes an upload that stays unused for a day.
        if (getErrorResponse(cause)?.code !== 'photo_unavailable') throw cause;
        return sendDraft({}, signal);
      });
      await draftCollection.remove(draft.id);
      void queryClient.invalidateQueries({ queryKey: POST_LISTS_KEY });
      showToast('success', t('compose.published'));
    },
  });

  function publishDraft(): void {
    abortControllerRef.current = new AbortController();
    mutate(abortControllerRef.current.signal, { onSuccess: () => onDone() });
  }

  return { publishDraft, isPublishing: isPending, uploadProgress, error };
}
