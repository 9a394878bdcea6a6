import type { Adapters } from './adapters';
import { deviceFiles } from './files';
import { devicePhotoLibrary } from './photo-library';
import { deviceSharing } from './sharing';

export const deviceAdapters: Adapters = {
  files: deviceFiles,
  photoLibrary: devicePhotoLibrary,
  sharing: deviceSharing,
};
