import type { CameraAdapter } from './camera';
import type { FileAdapter } from './files';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { PhotoLibraryAdapter } from './photo-library';
import type { PushService } from './push';
import type { SecureStorageAdapter } from './secure-storage';
import type { SharingAdapter } from './sharing';
import type { SpeechAdapter } from './speech';

/** The native-only capabilities that an entry point hands to <App>. */
export type Adapters = {
  camera: CameraAdapter;
  files: FileAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  photoLibrary: PhotoLibraryAdapter;
  push: PushService;
  secureStorage: SecureStorageAdapter;
  sharing: SharingAdapter;
  speech: SpeechAdapter;
};
