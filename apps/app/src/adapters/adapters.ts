import type { FileAdapter } from './files';
import type { PhotoLibraryAdapter } from './photo-library';
import type { SharingAdapter } from './sharing';

/** The native-only capabilities that an entry point hands to <App>. */
export type Adapters = {
  files: FileAdapter;
  photoLibrary: PhotoLibraryAdapter;
  sharing: SharingAdapter;
};
