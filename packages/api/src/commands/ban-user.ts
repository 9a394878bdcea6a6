import { banUser } from '../account/update-user-access.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand((database) => banUser(database, process.argv.slice(2)));
