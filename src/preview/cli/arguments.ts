import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { parseDate, type DayNumber } from '@/engine/support/calendar';
import { isTimeZone, type TimeZone } from '@/engine/support/time-zones';

import { quoted, UsageError } from './command-error';

export const HELP = `Usage: hr-advisor-replay FILE [--tz ZONE] [--date YYYY-MM-DD] [--runner FILE] [--json]
   or: npm run -s replay -- FILE [options]

Runs the app's engine on an Apple Health export and prints the latest morning
that has a verdict. FILE is export.zip, or the export.xml inside it. To get it,
open Health on the iPhone, tap your picture, then Export All Health Data.

  --tz ZONE          The time zone you live in, such as Europe/Paris.
                     The default is this computer's.
  --date YYYY-MM-DD  Print this morning instead.
  --runner FILE      A JSON file with the runner's week, plans, race, maxHr and feelings.
  --json             Print a JSON array of every day, or of the day asked for.
  -h, --help         Print this help.`;

export interface Request {
  path: string;
  zone: TimeZone;
  day: DayNumber | null;
  runnerPath: string | null;
  json: boolean;
}

type Environment = Partial<Record<string, string>>;

const OPTIONS = {
  tz: { type: 'string' },
  date: { type: 'string' },
  runner: { type: 'string' },
  json: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

/** Checks the options itself, since the messages of `parseArgs` run to several lines. */
function split(args: string[]): { files: string[]; options: Map<string, string | undefined> } {
  const { tokens, positionals } = parseArgs({
    args,
    options: OPTIONS,
    strict: false,
    tokens: true,
  });
  const options = new Map<string, string | undefined>();
  for (const token of tokens) {
    if (token.kind !== 'option') continue;
    const { name, rawName, value } = token;
    if (!Object.hasOwn(OPTIONS, name))
      throw new UsageError(`There is no option ${quoted(rawName)}. See --help.`);
    const takesValue = OPTIONS[name as keyof typeof OPTIONS].type === 'string';
    if (takesValue && (!value || value.startsWith('--')))
      throw new UsageError(`${rawName} needs a value. See --help.`);
    if (!takesValue && value !== undefined) throw new UsageError(`${rawName} takes no value.`);
    if (takesValue && options.has(name)) throw new UsageError(`${rawName} is given twice.`);
    options.set(name, value);
  }
  return { files: positionals, options };
}

function zoneOf(asked: string | undefined): TimeZone {
  const zone = asked ?? (Intl.DateTimeFormat().resolvedOptions().timeZone as TimeZone | undefined);
  if (zone !== undefined && isTimeZone(zone)) return zone;
  const what = asked === undefined ? "This computer's time zone" : `The time zone ${quoted(asked)}`;
  throw new UsageError(`${what} is not known. Give --tz a name such as Europe/Paris.`);
}

function dayOf(asked: string | undefined): DayNumber | null {
  if (asked === undefined) return null;
  const day = parseDate(asked);
  if (day === null) throw new UsageError(`${quoted(asked)} is not a date written as YYYY-MM-DD.`);
  return day;
}

export function parseRequest(args: string[], env: Environment): Request | 'help' {
  const { files, options } = split(args);
  if (options.has('help')) return 'help';

  // `npm run` starts in the package's folder, and keeps for itself any option before `--`.
  const throughNpm = env.npm_lifecycle_event === 'replay';
  const kept = ['tz', 'date', 'runner', 'json'].find(
    (name) => env[`npm_config_${name}`] !== undefined,
  );
  if (throughNpm && kept && !options.has(kept))
    throw new UsageError(
      `npm kept --${kept} for itself. Write: npm run -s replay -- FILE --${kept}`,
    );

  const [file, another] = files;
  if (!file) throw new UsageError('Name the export.zip or export.xml to read. See --help.');
  if (another !== undefined)
    throw new UsageError(`Name one file only: ${quoted(another)} is a second. See --help.`);
  const folder = (throughNpm && env.INIT_CWD) || '.';
  const runner = options.get('runner');
  return {
    path: resolve(folder, file),
    runnerPath: runner === undefined ? null : resolve(folder, runner),
    zone: zoneOf(options.get('tz')),
    day: dayOf(options.get('date')),
    json: options.has('json'),
  };
}
