const INLINE_VALUE_THRESHOLD = 1024;

/**
 * A model of AsyncStorage's iOS module, after RNCAsyncStorage.mm. A value of up to 1,024 characters is kept in one
 * manifest file, which each change rewrites. A longer one has its own file and a null entry in the manifest.
 */
class IosAsyncStorage {
  files = new Map();
  manifest = undefined;
  writtenByteCount = 0;
  /** After this many file operations, every further one fails, as if the app had been killed. */
  remainingOperationCount = Infinity;

  /** Discards what the process held in memory. */
  restartProcess() {
    this.manifest = undefined;
    this.remainingOperationCount = Infinity;
  }

  getManifest() {
    return (this.manifest ??= new Map(Object.entries(JSON.parse(this.files.get('manifest.json') ?? '{}'))));
  }

  /** An undefined `text` removes the file. */
  writeFile(name, text) {
    if (this.remainingOperationCount-- <= 0) throw new Error('The process was killed');
    if (text === undefined) this.files.delete(name);
    else this.files.set(name, text);
    this.writtenByteCount += Buffer.byteLength(text ?? '');
  }

  /** An undefined value removes its key. */
  applyEntries(entries, callback) {
    const manifest = this.getManifest();
    let isManifestChanged = false;
    try {
      for (const [key, value] of entries) {
        const hasFile = manifest.get(key) === null;
        const needsFile = value?.length > INLINE_VALUE_THRESHOLD;
        if (needsFile || hasFile) this.writeFile(key, needsFile ? value : undefined);
        isManifestChanged ||= !(needsFile && hasFile);
        if (value === undefined) manifest.delete(key);
        else manifest.set(key, needsFile ? null : value);
      }
      if (isManifestChanged) this.writeFile('manifest.json', JSON.stringify(Object.fromEntries(manifest)));
    } catch (error) {
      return callback([error]);
    }
    callback(null);
  }

  nativeModule = {
    getAllKeys: (callback) => callback(null, [...this.getManifest().keys()]),
    multiGet: (keys, callback) => {
      const manifest = this.getManifest();
      callback(
        null,
        keys.map((key) => [key, (manifest.get(key) === null ? this.files : manifest).get(key) ?? null]),
      );
    },
    multiSet: (entries, callback) => this.applyEntries(entries, callback),
    multiRemove: (keys, callback) =>
      this.applyEntries(
        keys.map((key) => [key]),
        callback,
      ),
    clear: (callback) => {
      this.files.clear();
      this.restartProcess();
      callback(null);
    },
  };
}

export const iosStorage = new IosAsyncStorage();

/** Makes the calling test file use AsyncStorage's real JavaScript layer, on top of `iosStorage`. */
export function installIosStorage() {
  require('react-native').NativeModules.RNCAsyncStorage = iosStorage.nativeModule;
  Object.assign(
    require('@react-native-async-storage/async-storage'),
    jest.requireActual('@react-native-async-storage/async-storage').default,
  );
}
