import { CommandRunner, Option, RootCommand } from 'nest-commander';
import { UserAccessModule } from '../account/user-access.module.ts';
import { UserAccessService } from '../account/user-access.service.ts';
import { CommandDatabaseModule } from '../database/command-database.module.ts';
import { runOperatorCommand } from './run-operator-command.ts';

@RootCommand({ name: 'user:ban', arguments: '<email-or-id>', description: 'Suspend a member.' })
class BanUserCommand extends CommandRunner {
  constructor(private readonly userAccessService: UserAccessService) {
    super();
  }

  @Option({ flags: '--undo', description: 'lift the suspension' })
  parseUndo(): boolean {
    return true;
  }

  async run(parameters: string[], { undo = false }: { undo?: boolean }): Promise<void> {
    if (parameters.length > 1) this.command.help({ error: true });
    console.log(await this.userAccessService.setBanned(parameters[0], !undo));
  }
}

await runOperatorCommand({
  imports: [CommandDatabaseModule.register(), UserAccessModule],
  providers: [BanUserCommand],
});
