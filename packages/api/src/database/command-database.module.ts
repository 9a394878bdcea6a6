import { Module, type DynamicModule } from '@nestjs/common';
import { databaseConfigSchema, parseConfig } from '../config/config.ts';
import { Database } from './database.ts';

/** The database of an operator command. It needs only DATABASE_URL and has no statement timeout. */
@Module({})
export class CommandDatabaseModule {
  static register(environment: NodeJS.ProcessEnv = process.env): DynamicModule {
    return {
      module: CommandDatabaseModule,
      global: true,
      providers: [
        { provide: Database, useFactory: () => new Database(parseConfig(databaseConfigSchema, environment)) },
      ],
      exports: [Database],
    };
  }
}
