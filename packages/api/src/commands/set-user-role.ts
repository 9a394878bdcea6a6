import { setUserRole } from '../account/update-user-access.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand((database) => setUserRole(database, process.argv.slice(2)));
