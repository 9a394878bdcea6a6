import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { replaceDatabaseName, runMaintenanceQuery } from '../../dev/database.ts';

export async function createTestDatabase(templateName = inject('template').templateName) {
  const { serverUrl } = inject('template');
  const name = `rokuscope_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(serverUrl, `CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return {
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runMaintenanceQuery(serverUrl, `DROP DATABASE ${name}`),
  };
}
