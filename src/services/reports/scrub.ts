const BUILT_IN_KINDS = [TypeError, RangeError, ReferenceError, SyntaxError];

/** "at name (file:line:column)", as Hermes and V8 print a call. */
const FRAME = /^\s+at .*:\d+:\d+\)?$/;

function framesOf({ stack, message }: Error): string[] {
  const quoted = new Set(String(message).split('\n'));
  // The stack opens with the message, whose later lines could pass for frames.
  const lines = String(stack).split('\n').slice(1);
  return lines.filter((line) => FRAME.test(line) && !quoted.has(line));
}

/**
 * A new error that keeps only where the old one was thrown and its built-in kind. A message, name,
 * cause or thrown value can quote a reading.
 */
export function scrub(thrown: unknown, label: string): Error {
  const kind = BUILT_IN_KINDS.find((builtIn) => thrown instanceof builtIn) ?? Error;
  const error = new Error(`${label}: ${kind.name}`);
  error.stack = [String(error), ...(thrown instanceof Error ? framesOf(thrown) : [])].join('\n');
  return error;
}
