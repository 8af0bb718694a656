/** The `replay` command: the app's engine, run on an Apple Health export. */
import { HELP, parseRequest } from '@/preview/cli/arguments';
import { CommandError } from '@/preview/cli/command-error';
import { readExportAt } from '@/preview/cli/disk-file';
import { outputFor, unreadableNote } from '@/preview/cli/output';
import { readRunnerFile } from '@/preview/cli/runner-file';
import { ExportError } from '@/preview/export/read-export';

function say(message: string): void {
  process.stderr.write(`replay: ${message}\n`);
}

function fail(error: unknown): void {
  const expected = error instanceof CommandError || error instanceof ExportError;
  say(expected ? error.message : `Something went wrong: ${String(error).replace(/\s+/g, ' ')}`);
  process.exitCode = error instanceof CommandError ? error.exitCode : 1;
}

async function run(): Promise<string> {
  const request = parseRequest(process.argv.slice(2), process.env);
  if (request === 'help') return HELP;
  // First, so that a slip in it does not wait for a long export.
  const told = request.runnerPath === null ? {} : await readRunnerFile(request.runnerPath);
  const found = await readExportAt(request.path);
  if (found.unreadableRows > 0) say(unreadableNote(found.unreadableRows));
  return outputFor(found, request, told);
}

// A reader that stops early, as `head` does, has all that it wanted.
process.stdout.on('error', ({ code }: NodeJS.ErrnoException) => {
  if (code !== 'EPIPE') fail(new CommandError(`The output could not be written (${code}).`));
});
// With stderr gone there is nowhere left to report to.
process.stderr.on('error', () => undefined);

run().then((output) => process.stdout.write(`${output}\n`), fail);
