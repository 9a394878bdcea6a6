import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoLibraryAdapter } from '@/adapters/photo-library';

declare global {
  /** Set by a test to deny the permission. */
  var isPhotoLibraryDenied: boolean | undefined;
}

/** Picks with the browser's file dialog, and downloads an image in place of saving it to a photo library. */
export const browserPhotoLibrary: PhotoLibraryAdapter = {
  async pickImages(limit) {
    if (globalThis.isPhotoLibraryDenied) return 'denied';
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: limit > 1 });
    return (assets ?? []).slice(0, limit);
  },
  async saveImage(uri) {
    if (globalThis.isPhotoLibraryDenied) return 'denied';
    Object.assign(document.createElement('a'), { href: uri, download: 'rokuscope.png' }).click();
    return 'saved';
  },
};
