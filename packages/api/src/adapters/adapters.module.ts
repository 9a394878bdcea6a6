import { Module, type DynamicModule } from '@nestjs/common';
import { SERVER_CONFIG, type ServerConfig } from '../config/config.ts';
import { Clock } from './clock.ts';
import { LlmClient } from './llm-client.ts';
import { Mailer } from './mailer.ts';

/** What an entry point hands to the application. */
export type ServerDependencies = {
  config: ServerConfig;
  clock: Clock;
  llmClient: LlmClient;
  mailer: Mailer;
};

@Module({})
export class AdaptersModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    const providers = [
      { provide: SERVER_CONFIG, useValue: dependencies.config },
      { provide: Clock, useValue: dependencies.clock },
      { provide: LlmClient, useValue: dependencies.llmClient },
      { provide: Mailer, useValue: dependencies.mailer },
    ];
    return { module: AdaptersModule, global: true, providers, exports: providers };
  }
}
