import { StackActions, useNavigation } from '@react-navigation/native';
import type { SlotModel } from '@rokuscope/shared';
import { isAxiosError } from 'axios';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AiConsentError } from '@/api/api-error';
import { Button, IconButton, Notice, ScreenFooter } from '@/components/ui';
import { usePhotoJudgement } from '@/hooks/estimates/use-photo-judgement';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PlaySession } from '@/utils/play-sessions/play-session';

type ReelPhotoReviewProps = { session: PlaySession; model: SlotModel; uri: string; onRetake?: () => void };

/** Shows the photo for confirmation before it is uploaded, and keeps it for a retry when the request fails. */
export function ReelPhotoReview({ session, model, uri, onRetake }: ReelPhotoReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = usePhotoJudgement(session, model);
  const isRequestError = isAxiosError(error) || error instanceof AiConsentError;
  const idleLabel = t(error ? 'common.retry' : 'photo.attach');

  function submitPhoto(): void {
    mutate(uri, {
      onSuccess: (estimateId) => navigation.dispatch(StackActions.replace('EstimateResult', { estimateId })),
    });
  }

  return (
    <>
      <View className="flex-1 bg-scrim">
        <Image
          source={uri}
          accessibilityLabel={t('photo.reelPhoto')}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View aria-live="polite" className="gap-3 px-4 pt-3">
        {error && (
          <Notice tone="warning" message={isRequestError ? getErrorMessage(error) : t('photo.unreadable')} />
        )}
      </View>
      <ScreenFooter>
        {onRetake && (
          <IconButton
            variant="filled"
            icon="arrow-undo"
            label={t('photo.retake')}
            onPress={onRetake}
            isDisabled={isPending}
          />
        )}
        <Button
          icon="sparkles"
          label={isPending ? t('photo.judging') : idleLabel}
          onPress={submitPhoto}
          isLoading={isPending}
          isDisabled={!isOnline}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
