/** Checks the output of `expo export --source-maps` in the directory given as the first argument. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 9_000_000;

const FORBIDDEN_SOURCE_PATTERNS = [
  // Development and test code.
  /^\/(dev|e2e|apps\/app\/test)\//,
  /\.fake\.tsx?$/,
  /\/node_modules\/(expo-dev-[a-z-]+|react-native-web|react-dom|maplibre-gl|html-to-image)\//,
  // The Node builds of the HTTP and socket clients.
  /\/axios\/dist\/node\//,
  /\/engine\.io-client\/.*\.node\.js$/,
];

const outputDirectory = process.argv[2];

function readOutputFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath));
}

function findProblems(bytecode, sources) {
  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)))
    .map((source) => `contains ${source}`);
  if (!sources.includes('/apps/app/index.ts')) problems.push('lacks the entry point /apps/app/index.ts');
  if (bytecode.length >= MAX_BYTECODE_BYTES) problems.push(`is not under ${MAX_BYTECODE_BYTES} bytes`);
  if (!bytecode.includes(process.env.EXPO_PUBLIC_API_URL))
    problems.push(`lacks EXPO_PUBLIC_API_URL (${process.env.EXPO_PUBLIC_API_URL}); clear Metro's cache`);
  return problems;
}

const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bytecode = readOutputFile(bundle);
  const { sources } = JSON.parse(readOutputFile(`${bundle}.map`));
  console.log(`The ${platform} bundle has ${bytecode.length} bytes from ${sources.length} modules.`);
  for (const problem of findProblems(bytecode, sources)) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}
