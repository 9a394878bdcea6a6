import { useNavigation } from '@react-navigation/native';
import { MAX_AI_PHOTO_DIMENSION, type SlotModel } from '@rokuscope/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { judgeReelPhoto } from '@/api/generated/client';
import { useAdapters } from '@/hooks/use-adapters';
import { useLanguage } from '@/hooks/use-language';
import { attachReelPhoto, getOrCreateEstimate } from '@/stores/estimates/estimates';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { createSessionSnapshot } from '@/utils/play-sessions/session-snapshot';
import { shrinkPhoto } from '@/utils/shrink-photo';
import { showToast } from '@/utils/toast';

/**
 * Takes a photo's URI, has it judged and resolves to the id of the estimate that holds the photo and the judgement.
 * They are stored even when the screen has closed by then.
 */
export function usePhotoJudgement(
  session: PlaySession,
  model: SlotModel,
): UseMutationResult<string, Error, string> {
  const lang = useLanguage();
  const { files } = useAdapters();
  return useMutation({
    mutationFn: async (uri: string) => {
      const jpeg = await shrinkPhoto({ uri }, { maxDimension: MAX_AI_PHOTO_DIMENSION, includesBase64: true });
      const { judgement, reason } = await judgeReelPhoto({
        modelId: model.id,
        photo: jpeg.base64 ?? '',
        lang,
      });
      // The player may have deleted the session or switched accounts during the request.
      if (!playSessionCollection.get(session.id))
        throw new Error(`sessionId (${session.id}) no longer exists`);

      const photoUrl = `reel-${randomUUID()}.jpg`;
      await files.storeFile(jpeg.uri, photoUrl);
      const estimate = getOrCreateEstimate(session.id, model, createSessionSnapshot(session));
      return attachReelPhoto(estimate, { photoUrl, reachJudgement: judgement, reachReason: reason });
    },
  });
}

type PhotoSource = 'camera' | 'library';

type ReelPhotoSources = {
  openSource: (source: PhotoSource) => void;
  deniedSource?: PhotoSource;
  dismissDenial: () => void;
};

/** Asks for a source's permission, then opens the reel photo screen with the camera or the picked photo. */
export function useReelPhotoSources(sessionId: string): ReelPhotoSources {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { camera, photoLibrary } = useAdapters();

  async function openCamera(): Promise<'denied' | void> {
    if ((await camera.requestPermission()) === 'denied') return 'denied';
    navigation.navigate('ReelPhoto', { sessionId });
  }

  async function openLibrary(): Promise<'denied' | void> {
    const photos = await photoLibrary.pickImages(1);
    if (photos === 'denied') return 'denied';
    if (photos.length > 0) navigation.navigate('ReelPhoto', { sessionId, pickedUri: photos[0].uri });
  }

  const { mutate, data, variables, reset } = useMutation({
    mutationFn: (source: PhotoSource) => (source === 'camera' ? openCamera() : openLibrary()),
    onError: (_, source) =>
      showToast('error', t(source === 'camera' ? 'photo.cameraFailedTitle' : 'photo.unreadable')),
  });
  return {
    openSource: mutate,
    deniedSource: data === 'denied' ? variables : undefined,
    dismissDenial: reset,
  };
}
