import type { Adapters } from './adapters';
import { deviceCamera } from './camera';
import { deviceFiles } from './files';
import { deviceLocation } from './location';
import { deviceMap } from './map';
import { devicePhotoLibrary } from './photo-library';
import { devicePush } from './push';
import { deviceSecureStorage } from './secure-storage';
import { deviceSharing } from './sharing';
import { deviceSpeech } from './speech';

export const deviceAdapters: Adapters = {
  camera: deviceCamera,
  files: deviceFiles,
  location: deviceLocation,
  map: deviceMap,
  photoLibrary: devicePhotoLibrary,
  push: devicePush,
  secureStorage: deviceSecureStorage,
  sharing: deviceSharing,
  speech: deviceSpeech,
};
