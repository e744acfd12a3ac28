/** Runs a command-line program, ending a failure with its cause on one line and exit status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: NodeJS.ErrnoException) => {
    console.error(error.message || error.code);
    process.exitCode = 1;
  });
}
