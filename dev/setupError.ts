/** A problem with the developer's machine. Its message says what to change. */
export class SetupError extends Error {}
