import { Logger } from '@nestjs/common';
import { systemClock } from './adapters/clock.ts';
import { SmtpMailer } from './adapters/smtp-mailer.ts';
import { runCommand } from './commands/run-command.ts';
import { llmConfigSchema, mailConfigSchema, parseConfig, serverConfigSchema } from './config/config.ts';
import { createApp } from './create-app.ts';
import { ChatCompletionsClient } from './llm/chat-completions-client.ts';

await runCommand(async () => {
  const config = parseConfig(
    serverConfigSchema.extend(llmConfigSchema.shape).extend(mailConfigSchema.shape),
    process.env,
  );
  const app = await createApp(
    {
      config,
      clock: systemClock,
      llmClient: new ChatCompletionsClient(config),
      mailer: new SmtpMailer(config),
    },
    { shouldLogRequests: true },
  );
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(config.PORT, '0.0.0.0');
  Logger.log(`Listening on ${await app.getUrl()}`, 'Main');
});
