/** A configuration fault whose message tells the operator what to change. */
export class StartupError extends Error {}

/** Prints a StartupError without its stack trace, or any other error with it, and exits with status 1. */
export function exitWithError(error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
