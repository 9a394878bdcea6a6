import { useMutation } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { CameraHandle } from '@/adapters/camera';
import { EmptyState, Text, useSingleActivation } from '@/components/ui';
import { useAdapters } from '@/hooks/use-adapters';
import { ReelFrame } from './ReelFrame';

type ReelCameraProps = { onCapture: (uri: string | undefined) => void };

export function ReelCamera({ onCapture }: ReelCameraProps): ReactElement {
  const { t } = useTranslation();
  const { Preview } = useAdapters().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const capture = useMutation({
    mutationFn: async () => onCapture(await cameraRef.current?.takePhoto()),
    onError: () => setStatus('failed'),
  });
  const takePhoto = useSingleActivation(capture.mutate);
  const isShutterDisabled = status !== 'ready' || capture.isPending;

  if (status === 'failed') {
    return (
      <EmptyState
        icon="camera-outline"
        tone="error"
        title={t('photo.cameraFailedTitle')}
        message={t('photo.cameraFailedBody')}
        action={{ label: t('common.retry'), onPress: () => setStatus('starting') }}
      />
    );
  }
  return (
    <>
      <View className="flex-1 overflow-hidden bg-scrim">
        <Preview ref={cameraRef} onReady={() => setStatus('ready')} onError={() => setStatus('failed')} />
        <ReelFrame />
      </View>
      <View className="items-center gap-3 p-4">
        <Text variant="caption" color="textSecondary" className="text-center">
          {t('photo.hallRules')}
        </Text>
        <Pressable
          role="button"
          aria-label={t('photo.takePhoto')}
          disabled={isShutterDisabled}
          onPress={takePhoto}
          className={clsx(
            'rounded-full border-4 border-textPrimary p-1 active:opacity-60',
            isShutterDisabled && 'opacity-40',
          )}
        >
          <View className="h-14 w-14 rounded-full bg-primary" />
        </Pressable>
      </View>
    </>
  );
}
