import { MAX_POST_PHOTOS } from '@rokuscope/shared';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/hooks/use-adapters';
import { getCurrentDraft, saveDraft, type Draft } from '@/stores/posts/drafts';
import { shrinkPhoto } from '@/utils/shrink-photo';
import { showToast } from '@/utils/toast';

export type DraftPhotos = {
  photos: { fileName: string; uri: string }[];
  addPhotos: () => void;
  removePhoto: (fileName: string) => void;
  isAdding: boolean;
  isDenied: boolean;
  dismissDenial: () => void;
};

export function useDraftPhotos(draft: Draft): DraftPhotos {
  const { t } = useTranslation();
  const { files, photoLibrary } = useAdapters();
  const { mutate, isPending, data, reset } = useMutation({
    mutationFn: async () => {
      const photos = await photoLibrary.pickImages(MAX_POST_PHOTOS - draft.photosLocal.length);
      if (photos === 'denied') return 'denied';
      for (const photo of photos) {
        const fileName = `draft-${randomUUID()}.jpg`;
        await files.storeFile((await shrinkPhoto(photo)).uri, fileName);
        await saveDraft(draft, { photosLocal: [...getCurrentDraft(draft).photosLocal, fileName] });
      }
      return 'added';
    },
    onError: () => showToast('error', t('compose.photoFailed')),
  });

  function removePhoto(fileName: string): void {
    void saveDraft(draft, { photosLocal: draft.photosLocal.filter((name) => name !== fileName) });
    files.deleteFile(fileName);
  }

  return {
    photos: draft.photosLocal.map((fileName) => ({ fileName, uri: files.getFileUri(fileName) })),
    addPhotos: mutate,
    removePhoto,
    isAdding: isPending,
    isDenied: data === 'denied',
    dismissDenial: reset,
  };
}
