import { Module, type ModuleMetadata } from '@nestjs/common';
import { CommandFactory } from 'nest-commander';
import { runCommand } from './run-command.ts';

@Module({})
class OperatorCommandModule {}

/**
 * Runs the RootCommand among `metadata.providers`. Each command has its own container, so that it needs only
 * the environment variables of what it injects.
 */
export function runOperatorCommand(metadata: ModuleMetadata): Promise<void> {
  return runCommand(() =>
    CommandFactory.run(
      { module: OperatorCommandModule, ...metadata },
      {
        abortOnError: false,
        // The default handler prints the error and exits with status 0.
        serviceErrorHandler: (error) => {
          throw error;
        },
      },
    ),
  );
}
