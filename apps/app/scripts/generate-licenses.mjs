/** Writes assets/licenses.json from the app's dependencies and the hall catalogue. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import Papa from 'papaparse';

const require = createRequire(import.meta.url);
const LOCAL_SOURCE_PREFIX = 'local-food:';

function readLibrary(name) {
  const directory = require.resolve
    .paths(name)
    .map((modulesDirectory) => join(modulesDirectory, name))
    .find(existsSync);
  const readText = (fileName) => readFileSync(join(directory, fileName), 'utf8');
  const text = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .flatMap((fileName) =>
      readText(fileName)
        .trim()
        .split(/\n\s*\n/),
    )
    // Hard line breaks would wrap badly on a phone.
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
  return { name, license: JSON.parse(readText('package.json')).license, text };
}

function listLocalDataSets() {
  const csv = readFileSync(new URL('../../../packages/api/data/halls.csv', import.meta.url), 'utf8');
  const names = Papa.parse(csv, { header: true, skipEmptyLines: true })
    .data.flatMap((hall) => hall.source.split(';'))
    .filter((source) => source.startsWith(LOCAL_SOURCE_PREFIX))
    .map((source) => source.slice(LOCAL_SOURCE_PREFIX.length));
  return [...new Set(names)];
}

const libraries = Object.keys(require('../package.json').dependencies)
  .filter((name) => !name.startsWith('@rokuscope/'))
  .map(readLibrary);

writeFileSync(
  new URL('../assets/licenses.json', import.meta.url),
  `${JSON.stringify({ libraries, localDataSets: listLocalDataSets() }, null, 2)}\n`,
);
