/** Ends the command with its message and no stack trace. */
export class CommandError extends Error {
  readonly exitCode: number = 1;
}

/** The command line itself is wrong. */
export class UsageError extends CommandError {
  override readonly exitCode = 2;
}

/** Quoted, and escaped so that a message stays on one line. */
export const quoted = (text: string): string => JSON.stringify(text);
