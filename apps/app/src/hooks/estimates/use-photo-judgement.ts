import { MAX_AI_PHOTO_DIMENSION, type SlotModel } from '@rokuscope/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { judgeReelPhoto } from '@/api/generated/client';
import { attachReelPhoto, getOrCreateEstimate } from '@/stores/estimates/estimates';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import type { PlaySession } from '@/utils/play-sessions/play-session';
import { createSessionSnapshot } from '@/utils/play-sessions/session-snapshot';
import { shrinkPhoto } from '@/utils/shrink-photo';
import { useAdapters } from '@/hooks/use-adapters';
import { useLanguage } from '@/hooks/use-language';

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
