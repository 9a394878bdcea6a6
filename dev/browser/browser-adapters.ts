import './page-setup';
import type { Adapters } from '@/adapters/adapters';
import { fakePush } from '../push.fake';
import { browserCamera } from './camera.fake';
import { browserFiles } from './files.fake';
import { browserLocation } from './location.fake';
import { browserMap } from './map.fake';
import { browserPhotoLibrary } from './photo-library.fake';
import { browserSecureStorage } from './secure-storage.fake';
import { browserSharing } from './sharing.fake';
import { browserSpeech } from './speech.fake';

export const browserAdapters: Adapters = {
  camera: browserCamera,
  files: browserFiles,
  location: browserLocation,
  map: browserMap,
  photoLibrary: browserPhotoLibrary,
  push: fakePush,
  secureStorage: browserSecureStorage,
  sharing: browserSharing,
  speech: browserSpeech,
};
