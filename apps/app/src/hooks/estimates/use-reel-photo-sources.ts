import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/utils/toast';
import { useAdapters } from '@/hooks/use-adapters';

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
