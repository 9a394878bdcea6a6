import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { Photo } from '@/utils/shrink-photo';

export type PhotoLibraryAdapter = {
  /** Opens the system picker for up to `limit` images. Resolves to an empty list when it is cancelled. */
  pickImages(limit: number): Promise<Photo[] | 'denied'>;
  saveImage(uri: string): Promise<'saved' | 'denied'>;
};

export const devicePhotoLibrary: PhotoLibraryAdapter = {
  async pickImages(limit) {
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) return 'denied';
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    // Android's fallback document picker ignores selectionLimit.
    return (assets ?? []).slice(0, limit).map(({ uri, width, height }) => ({ uri, width, height }));
  },
  async saveImage(uri) {
    // Write-only access, with none of Android's granular read permissions.
    const permission = await requestPermissionsAsync(true, []);
    if (!permission.granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
