import { importCardFile } from '../cards/import/import-cards.ts';
import { resolveCallerPath } from './resolve-caller-path.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const paths = process.argv.slice(2);
  if (paths.length !== 1) throw new Error('Usage: npm run import:cards -- <file.json>');
  const { packCount, cardCount, missionCount } = await importCardFile(database, resolveCallerPath(paths[0]));
  return `Imported ${packCount} series, ${cardCount} cards and ${missionCount} missions.`;
});
