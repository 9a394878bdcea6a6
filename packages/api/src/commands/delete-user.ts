import { CommandRunner, RootCommand } from 'nest-commander';
import { AccountDeletionService } from '../account/account-deletion.service.ts';
import { AccountsService } from '../account/accounts.service.ts';
import { createApp } from '../create-app.ts';
import { createProductionDependencies } from '../create-production-dependencies.ts';
import { runOperatorCommand } from './run-operator-command.ts';

@RootCommand({
  name: 'user:delete',
  arguments: '<email-or-id>',
  description: "Delete a member's account and data.",
})
class DeleteUserCommand extends CommandRunner {
  async run(parameters: string[]): Promise<void> {
    if (parameters.length > 1) this.command.help({ error: true });
    // Deletion needs every module's deletion handler and the socket relay, so the whole application starts, without
    // listening.
    const app = await (await createApp(createProductionDependencies())).init();
    try {
      const user = await app.get(AccountsService).findUser(parameters[0]);
      if (!user) throw new Error(`No user has the email address or id (${parameters[0]})`);
      await app.get(AccountDeletionService).deleteAccount(user.id);
      console.log(`Deleted ${user.email} (${user.id}).`);
    } finally {
      await app.close();
    }
  }
}

await runOperatorCommand({ providers: [DeleteUserCommand] });
