import './page-setup';
import type { Adapters } from '@/adapters/adapters';
import { browserFiles } from './files.fake';
import { browserPhotoLibrary } from './photo-library.fake';
import { browserSharing } from './sharing.fake';

export const browserAdapters: Adapters = {
  files: browserFiles,
  photoLibrary: browserPhotoLibrary,
  sharing: browserSharing,
};
