/** Runs an entry point. A failure ends the process with its message and no stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: NodeJS.ErrnoException) => {
    console.error(error.message || error.code);
    process.exit(1);
  });
}
