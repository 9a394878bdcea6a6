import type { ServerDependencies } from './adapters/adapters.module.ts';
import { systemClock } from './adapters/clock.ts';
import { SmtpMailer } from './adapters/smtp-mailer.ts';
import { llmConfigSchema, mailConfigSchema, parseConfig, serverConfigSchema } from './config/config.ts';
import { ChatCompletionsClient } from './llm/chat-completions-client.ts';

export function createProductionDependencies(): ServerDependencies {
  const config = parseConfig(
    serverConfigSchema.extend(llmConfigSchema.shape).extend(mailConfigSchema.shape),
    process.env,
  );
  return {
    config,
    clock: systemClock,
    llmClient: new ChatCompletionsClient(config),
    mailer: new SmtpMailer(config),
  };
}
