import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { prepareDatabase, replaceDatabaseName, runMaintenanceQuery } from '../../dev/database.ts';
import { databaseConfigSchema, parseConfig } from '../../src/config/config.ts';

/** Builds one migrated template database with the catalogue; each test file clones it. */
export default async function createTemplateDatabase(project) {
  if (existsSync('.env')) process.loadEnvFile();
  const { DATABASE_URL: serverUrl } = parseConfig(databaseConfigSchema, process.env);
  const templateName = `rokuscope_template_${randomBytes(6).toString('hex')}`;
  await prepareDatabase(replaceDatabaseName(serverUrl, templateName));
  project.provide('template', { serverUrl, templateName });
  return () => runMaintenanceQuery(serverUrl, `DROP DATABASE ${templateName}`);
}
