/** A misconfiguration of the developer's machine. Its message says what to change. */
export class SetupError extends Error {}

/** Prints a `SetupError` without a stack trace and exits; rethrows any other error. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
