import { createFakeCamera } from './adapters/camera.fake';
import { createFakeFiles } from './adapters/files.fake';
import { createFakeLocation } from './adapters/location.fake';
import { createFakeMap } from './adapters/map.fake';
import { createFakePhotoLibrary } from './adapters/photo-library.fake';
import { createFakePush } from './adapters/push.fake';
import { createFakeSecureStorage } from './adapters/secure-storage.fake';
import { createFakeSharing } from './adapters/sharing.fake';
import { createFakeSpeech } from './adapters/speech.fake';

export function createFakeAdapters() {
  return {
    camera: createFakeCamera(),
    files: createFakeFiles(),
    location: createFakeLocation(),
    map: createFakeMap(),
    photoLibrary: createFakePhotoLibrary(),
    push: createFakePush(),
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    speech: createFakeSpeech(),
  };
}
