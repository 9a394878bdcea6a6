import { CommandRunner, RootCommand } from 'nest-commander';
import { databaseConfigSchema, parseConfig } from '../config/config.ts';
import { runMigrations } from '../database/run-migrations.ts';
import { runOperatorCommand } from './run-operator-command.ts';

@RootCommand({ name: 'migrate', description: 'Apply the pending migrations.' })
class MigrateCommand extends CommandRunner {
  async run(): Promise<void> {
    const names = await runMigrations(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
    console.log([`Applied ${names.length} migrations.`, ...names].join('\n'));
  }
}

await runOperatorCommand({ providers: [MigrateCommand] });
