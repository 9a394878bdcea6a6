import { Global, Module } from '@nestjs/common';
import { SERVER_CONFIG, type ServerConfig } from '../config/config.ts';
import { Database } from './database.ts';
import { SERVER_TIMEOUTS } from './pool-options.ts';

@Global()
@Module({
  providers: [
    {
      provide: Database,
      inject: [SERVER_CONFIG],
      useFactory: (config: ServerConfig): Database => new Database(config, SERVER_TIMEOUTS),
    },
  ],
  exports: [Database],
})
export class DatabaseModule {}
