import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import ts from 'typescript';
import { expect, it } from 'vitest';

const modulePaths = readdirSync('dist', { recursive: true }).filter((path) => path.endsWith('.js'));

const imports = modulePaths.flatMap((path) =>
  ts
    .preProcessFile(readFileSync(join('dist', path), 'utf8'))
    .importedFiles.map(({ fileName }) => ({ path, specifier: fileName })),
);

it('contains only modules compiled from src', () => {
  expect(modulePaths).toContain('main.js');
  expect(modulePaths.filter((path) => !existsSync(join('src', path.replace(/js$/, 'ts'))))).toEqual([]);
});

it('contains no test or fake', () => {
  expect(modulePaths.filter((path) => /\.(test|fake)\.js$/.test(path))).toEqual([]);
});

it('imports no file outside dist', () => {
  const fileImports = imports.filter(({ specifier }) => specifier.startsWith('.'));

  expect(
    fileImports.filter(({ path, specifier }) => join(dirname(path), specifier).startsWith(`..${sep}`)),
  ).toEqual([]);
});

it('imports only packages that npm ci --omit=dev installs', () => {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const packageNames = imports
    .filter(({ specifier }) => !/^(\.|node:)/.test(specifier))
    .map(({ specifier }) => specifier.match(/^(@[^/]+\/)?[^/]+/)[0]);

  expect(packageNames).toContain('pg');
  expect(packageNames.filter((name) => packages[`node_modules/${name}`].dev)).toEqual([]);
});
