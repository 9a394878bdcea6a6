import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { savedImageCollection } from '@/stores/settings/saved-images';
import { showToast } from '@/utils/toast';
import { useAdapters } from './use-adapters';

type ImageExport = {
  shareImage: () => void;
  saveImage: () => void;
  isSharing: boolean;
  isSaving: boolean;
  isPermissionDenied: boolean;
  dismissPermissionDenial: () => void;
};

/** Captures the view of `viewRef` as a PNG, and shares it or saves it to the photo library and savedImageCollection. */
export function useImageExport(viewRef: RefObject<View | null>, title: string): ImageExport {
  const { t } = useTranslation();
  const { files, photoLibrary, sharing } = useAdapters();

  function captureImage(): Promise<string> {
    if (!viewRef.current) throw new Error('viewRef is not attached to a view');
    return files.captureView(viewRef.current);
  }

  const onError = (): void => showToast('error', t('common.imageFailed'));

  const shareMutation = useMutation({
    mutationFn: async () => sharing.shareImage(await captureImage(), title),
    onError,
  });

  const saveMutation = useMutation({
    mutationFn: async () => {
      const uri = await captureImage();
      const outcome = await photoLibrary.saveImage(uri);
      if (outcome === 'denied') return outcome;

      const id = randomUUID();
      const fileName = `saved-${id}.png`;
      await files.storeFile(uri, fileName);
      await savedImageCollection.save({ id, fileName, title, createdAt: new Date().toISOString() });
      showToast('success', t('common.imageSaved'));
      return outcome;
    },
    onError,
  });

  return {
    shareImage: () => shareMutation.mutate(),
    saveImage: () => saveMutation.mutate(),
    isSharing: shareMutation.isPending,
    isSaving: saveMutation.isPending,
    isPermissionDenied: saveMutation.data === 'denied',
    dismissPermissionDenial: saveMutation.reset,
  };
}
