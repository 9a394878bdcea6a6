import { expect, it } from 'vitest';
import { databaseConfigSchema, llmConfigSchema, parseConfig } from './config.ts';

it('names a missing variable', () => {
  expect(() => parseConfig(llmConfigSchema, {})).toThrow('LLM_BASE_URL is not set');
});

it('names an invalid variable', () => {
  expect(() => parseConfig(databaseConfigSchema, { DATABASE_URL: 'mysql://127.0.0.1/app' })).toThrow(
    'DATABASE_URL is invalid',
  );
});
