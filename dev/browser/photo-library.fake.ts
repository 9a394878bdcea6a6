import type { PhotoLibraryAdapter } from '@/adapters/photo-library';

/** Downloads the image in place of saving it to a photo library. */
export const browserPhotoLibrary: PhotoLibraryAdapter = {
  async saveImage(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: 'rokuscope.png' }).click();
    return 'saved';
  },
};
