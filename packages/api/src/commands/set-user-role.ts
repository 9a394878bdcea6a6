import { CommandRunner, RootCommand } from 'nest-commander';
import { UserAccessModule } from '../account/user-access.module.ts';
import { UserAccessService } from '../account/user-access.service.ts';
import { CommandDatabaseModule } from '../database/command-database.module.ts';
import { runOperatorCommand } from './run-operator-command.ts';

@RootCommand({
  name: 'user:role',
  arguments: '<email-or-id> <role>',
  description: 'Make a user a member or a moderator.',
})
class SetUserRoleCommand extends CommandRunner {
  constructor(private readonly userAccessService: UserAccessService) {
    super();
  }

  async run([emailOrId, roleName]: string[]): Promise<void> {
    console.log(await this.userAccessService.setRole(emailOrId, roleName));
  }
}

await runOperatorCommand({
  imports: [CommandDatabaseModule.register(), UserAccessModule],
  providers: [SetUserRoleCommand],
});
