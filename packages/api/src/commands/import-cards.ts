import { CommandRunner, RootCommand } from 'nest-commander';
import { CardImportModule } from '../cards/import/card-import.module.ts';
import { CardImportService } from '../cards/import/card-import.service.ts';
import { CommandDatabaseModule } from '../database/command-database.module.ts';
import { resolveCallerPath } from './resolve-caller-path.ts';
import { runOperatorCommand } from './run-operator-command.ts';

@RootCommand({
  name: 'import:cards',
  arguments: '<file.json>',
  description: 'Import card series and missions.',
})
class ImportCardsCommand extends CommandRunner {
  constructor(private readonly cardImportService: CardImportService) {
    super();
  }

  async run(paths: string[]): Promise<void> {
    if (paths.length > 1) this.command.help({ error: true });
    const { packCount, cardCount, missionCount } = await this.cardImportService.importCardFile(
      resolveCallerPath(paths[0]),
    );
    console.log(`Imported ${packCount} series, ${cardCount} cards and ${missionCount} missions.`);
  }
}

await runOperatorCommand({
  imports: [CommandDatabaseModule.register(), CardImportModule],
  providers: [ImportCardsCommand],
});
