import { rm } from 'node:fs/promises';
import { queryDatabase } from './database.ts';
import { DATABASE_NAME, MEDIA_DIRECTORY, SERVER_DATABASE_URL } from './environment.ts';

// Runs before the API starts, so that every run begins with the sample data alone.
await queryDatabase(
  `DROP DATABASE IF EXISTS ${DATABASE_NAME}`,
  [],
  Object.assign(new URL(SERVER_DATABASE_URL), { pathname: 'postgres' }).href,
);
await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
