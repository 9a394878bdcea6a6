import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const REPOSITORY_ROOT = path.join(__dirname, '../../..');

/** Returns [importer, imported] for each import between files of `sourceRoot`, as relative paths. */
function listImports(sourceRoot) {
  return readdirSync(sourceRoot, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) =>
      ts
        .preProcessFile(readFileSync(path.join(sourceRoot, file), 'utf8'))
        .importedFiles.filter(({ fileName }) => /^(\.|@\/)/.test(fileName))
        .map(({ fileName }) => [
          file,
          fileName.startsWith('@/') ? fileName.slice(2) : path.join(path.dirname(file), fileName),
        ]),
    );
}

/** Returns the imports that lie on a cycle between the subdirectories of `parent`. */
function findCyclicImports(imports, parent) {
  const getDirectory = (file) => file.match(new RegExp(`^${parent}([\\w-]+)/`))?.[1];
  const edges = imports
    .map((files) => ({ from: getDirectory(files[0]), to: getDirectory(files[1]), files }))
    .filter(({ from, to, files }) => from && to && from !== to && !files[1].startsWith('api/generated/'));

  function isReachable(start, target) {
    const visited = new Set([start]);
    for (const directory of visited) {
      for (const { from, to } of edges) if (from === directory) visited.add(to);
    }
    return visited.has(target);
  }

  return edges.filter(({ from, to }) => isReachable(to, from)).map(({ files }) => files.join(' → '));
}

describe.each([
  ['apps/app/src', ['', 'components/', 'hooks/', 'stores/', 'utils/']],
  ['packages/api/src', ['']],
  ['packages/shared/src', ['']],
])('%s', (sourceRoot, parents) => {
  const imports = listImports(path.join(REPOSITORY_ROOT, sourceRoot));

  it.each(parents)('has no import cycle between the directories of "%s"', (parent) => {
    expect(findCyclicImports(imports, parent)).toEqual([]);
  });
});
