/** Runs an entry point. On failure it prints the error's message and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    // The AggregateError of a refused connection has an empty message.
    console.error((error as Error).message || error);
    process.exit(1);
  }
}
