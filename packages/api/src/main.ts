import { Logger } from '@nestjs/common';
import { runCommand } from './commands/run-command.ts';
import { createApp } from './create-app.ts';
import { createProductionDependencies } from './create-production-dependencies.ts';

await runCommand(async () => {
  const dependencies = createProductionDependencies();
  const app = await createApp(dependencies, { shouldLogRequests: true });
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(dependencies.config.PORT, '0.0.0.0');
  Logger.log(`Listening on ${await app.getUrl()}`, 'Main');
});
