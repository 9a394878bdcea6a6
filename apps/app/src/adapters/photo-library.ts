import { Asset, requestPermissionsAsync } from 'expo-media-library';

export type PhotoLibraryAdapter = {
  saveImage(uri: string): Promise<'saved' | 'denied'>;
};

export const devicePhotoLibrary: PhotoLibraryAdapter = {
  async saveImage(uri) {
    // Write-only access, with none of Android's granular read permissions.
    const permission = await requestPermissionsAsync(true, []);
    if (!permission.granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
