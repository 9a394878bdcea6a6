import { getFormatVersion } from '@/storage/record-format';
import { STORES } from '@/stores/registry';
import { FORMAT_VERSIONS } from './storage-entries';

it('lists the format version of every store that has migrations', () => {
  const versions = STORES.map(({ options }) => [options.name, getFormatVersion(options)]);
  expect(FORMAT_VERSIONS).toEqual(Object.fromEntries(versions.filter(([, version]) => version > 1)));
});
