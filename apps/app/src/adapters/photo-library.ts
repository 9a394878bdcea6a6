import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import type { Photo } from '@/utils/shrink-photo';

export type PhotoLibraryAdapter = {
  /** Opens the system picker for up to `limit` images. Resolves to an empty list when it is cancelled. */
  pickImages(limit: number): Promise<Photo[] | 'denied'>;
  saveImage(uri: string): Promise<'saved' | 'denied'>;
};

/** A granted permission is not requested again, because on Android every request pauses the activity. */
export const devicePhotoLibrary: PhotoLibraryAdapter = {
  async pickImages(limit) {
    const isGranted =
      (await getMediaLibraryPermissionsAsync()).granted ||
      (await requestMediaLibraryPermissionsAsync()).granted;
    if (!isGranted) return 'denied';
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    // Android's fallback document picker ignores selectionLimit.
    return (assets ?? []).slice(0, limit).map(({ uri, width, height }) => ({ uri, width, height }));
  },
  async saveImage(uri) {
    // The arguments are writeOnly (true) and granularPermissions (none), so no read access is requested.
    const isGranted =
      (await getPermissionsAsync(true, [])).granted || (await requestPermissionsAsync(true, [])).granted;
    if (!isGranted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
