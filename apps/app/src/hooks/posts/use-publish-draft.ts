import { useIsFocused } from '@react-navigation/native';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getErrorResponse } from '@/api/api-error';
import { uploadMedia } from '@/api/generated/client';
import { useAdapters } from '@/hooks/use-adapters';
import { publicationStore, sendDraft } from '@/stores/posts/draft-publication';
import { getCurrentDraft, saveDraft, updateStoredDraft, type Draft } from '@/stores/posts/drafts';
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
 * publishDraft stores `draft`, uploads its photos and sends it. `onDone` runs once the post is published, or once the
 * draft is stored when the device is offline. Unmounting aborts the uploads, but not a POST /posts that has started;
 * a toast then shows its result.
 */
export function usePublishDraft(draft: Draft, onDone: () => void): DraftPublication {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const isFocused = useIsFocused();
  const publicationState = useStore(publicationStore, (states) => states[draft.id]);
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

  async function uploadAndSend(uploadedUrls: Draft['photoUrls'], signal: AbortSignal): Promise<void> {
    const photoUrls = { ...uploadedUrls };
    setUploadProgress(0);
    for (const [photoIndex, fileName] of draft.photosLocal.entries()) {
      if (!photoUrls[fileName]) photoUrls[fileName] = await uploadPhoto(photoIndex, signal);
      setUploadProgress((photoIndex + 1) / draft.photosLocal.length);
      await updateStoredDraft(draft.id, { photoUrls: { ...photoUrls } });
    }
    if (!signal.aborted) await sendDraft({ ...draft, photoUrls });
  }

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: async (signal: AbortSignal) => {
      await saveDraft(draft);
      if (!onlineManager.isOnline()) return;
      await uploadAndSend(draft.photoUrls, signal).catch((cause: unknown) => {
        // photo_unavailable means that an earlier upload expired after a day, so every photo is uploaded again.
        if (getErrorResponse(cause)?.code !== 'photo_unavailable') throw cause;
        return uploadAndSend({}, signal);
      });
    },
    onError: (cause, signal) => {
      if (signal.aborted && !isCancel(cause))
        showToast(
          'error',
          t(getCurrentDraft(draft).isUnconfirmed ? 'compose.unconfirmedTitle' : 'compose.failedTitle'),
        );
    },
  });

  const isDone = isFocused && (isSuccess || publicationState === 'published');
  const handleDone = useEffectEvent(onDone);
  useEffect(() => {
    if (isDone) handleDone();
  }, [isDone]);

  function publishDraft(): void {
    abortControllerRef.current = new AbortController();
    mutate(abortControllerRef.current.signal);
  }

  return { publishDraft, isPublishing: isPending || publicationState !== undefined, uploadProgress, error };
}
