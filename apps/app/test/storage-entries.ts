/** The current format version of each store that has migrations. storage-entries.test.ts checks it. */
export const FORMAT_VERSIONS = {
  drafts: 2,
  'hall-terms': 2,
  'play-sessions': 3,
};

/**
 * Returns the [key, text] entries that hold `dataByKey`, which maps a key such as "guest/play-sessions" to an array
 * of records or to a single value. It has no import from src, so the end-to-end tests can use it too.
 */
export function createStorageEntries(dataByKey) {
  return Object.entries(dataByKey).flatMap(([key, value]) => {
    const encodeData = (data, syncState) =>
      JSON.stringify({ version: FORMAT_VERSIONS[key.split('/')[1]] ?? 1, data, ...syncState });
    if (!Array.isArray(value)) return value ? [[key, encodeData(value)]] : [];

    // One record per page and an empty last page, so that every record with a group has to be loaded on demand.
    const change = { changeId: '00000000-0000-4000-8000-00000000c0de', attempt: 1 };
    const pages = [...value.map((record) => `${record.id}\t${encodeData(record, { change })}`), ' '];
    return pages.map((text, pageNumber) => [`${key}#${pageNumber}`, text]);
  });
}
