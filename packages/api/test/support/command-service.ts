import { afterAll, beforeAll } from 'vitest';
import { createCommandContext } from '../../dev/database.ts';

/** Starts an operator command's `module` on the database of `app`. Returns a getter for its `service`. */
export function useCommandService(app, module, service) {
  let context;
  beforeAll(async () => {
    context = await createCommandContext(app.config.DATABASE_URL, module);
  });
  afterAll(() => context.close());
  return () => context.get(service);
}
