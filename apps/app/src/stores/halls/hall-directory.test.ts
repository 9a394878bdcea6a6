import AsyncStorage from '@react-native-async-storage/async-storage';
import { readStoredDirectory, writeStoredDirectory } from './hall-directory';

const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;

function buildDirectory(version, hallCount) {
  const halls = Array.from({ length: hallCount }, (_, index) => ({
    id: `hall_${index}`,
    name: '店'.repeat(200),
  }));
  return { version, halls };
}

async function listEntries() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

it('reads the directory that it wrote', async () => {
  const directory = buildDirectory('1', 2500);
  await writeStoredDirectory(directory);
  expect(await readStoredDirectory()).toEqual(directory);
});

it("keeps every entry of a national directory within Android's limit", async () => {
  await writeStoredDirectory(buildDirectory('1', 7000));
  const sizes = (await listEntries()).map(([, text]) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
});

it('ignores parts of two versions', async () => {
  await writeStoredDirectory(buildDirectory('1', 2500));
  const oldEntries = await listEntries();
  await writeStoredDirectory(buildDirectory('2', 2500));
  await AsyncStorage.multiSet(oldEntries.slice(-1));
  expect(await readStoredDirectory()).toBeNull();
});

it('removes the parts that a smaller directory does not need', async () => {
  await writeStoredDirectory(buildDirectory('1', 2500));
  await writeStoredDirectory(buildDirectory('2', 1));
  expect(await listEntries()).toHaveLength(1);
});
