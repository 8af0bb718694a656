import { DAY, HOUR, MINUTE, type DayNumber, type Instant } from './calendar';

/** An IANA time zone name. */
export type TimeZone = string;

/** The zone that the device was in when it first read each stretch of time, oldest first. */
export type ZoneLog = readonly { from: Instant; zone: TimeZone }[];

/** Intl is slow, above all on Hermes, so it is asked once a block. No block has two clock changes. */
const BLOCK = 14 * DAY;

interface Block {
  before: number;
  after: number;
  changesAt: Instant;
}

const clocks = new Map<TimeZone, { format: Intl.DateTimeFormat; blocks: Map<number, Block> }>();

function wallClockFormat(timeZone: TimeZone): Intl.DateTimeFormat {
  const part = 'numeric';
  const date = { year: part, month: part, day: part } as const;
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    ...date,
    hour: part,
    minute: part,
    hour12: false,
  });
}

function askOffset(format: Intl.DateTimeFormat, at: Instant): number {
  const [month = 1, day, year = 0, hour = 0, minute] = format.format(at).split(/\D+/).map(Number);
  // Some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - at;
}

function surveyBlock(format: Intl.DateTimeFormat, start: Instant): Block {
  let [low, high] = [start, start + BLOCK];
  const [before, after] = [askOffset(format, low), askOffset(format, high)];
  while (before !== after && high - low > MINUTE) {
    const middle = low + Math.floor((high - low) / MINUTE / 2) * MINUTE;
    if (askOffset(format, middle) === before) low = middle;
    else high = middle;
  }
  return { before, after, changesAt: high };
}

/** Milliseconds ahead of UTC. Throws a RangeError for a zone that does not exist. */
export function offsetAt(at: Instant, zone: TimeZone): number {
  let clock = clocks.get(zone);
  if (!clock) clocks.set(zone, (clock = { format: wallClockFormat(zone), blocks: new Map() }));
  const index = Math.floor(at / BLOCK);
  let block = clock.blocks.get(index);
  if (!block) clock.blocks.set(index, (block = surveyBlock(clock.format, index * BLOCK)));
  return at < block.changesAt ? block.before : block.after;
}

export function isTimeZone(name: string): boolean {
  try {
    offsetAt(0, name);
    return true;
  } catch {
    return false;
  }
}

export function localDay(at: Instant, zone: TimeZone): DayNumber {
  return Math.floor((at + offsetAt(at, zone)) / DAY);
}

/** Minutes on the local clock since the midnight that starts `day`; negative the evening before. */
export function clockMinutes(
  at: Instant,
  zone: TimeZone,
  day: DayNumber = localDay(at, zone),
): number {
  return (at + offsetAt(at, zone) - day * DAY) / MINUTE;
}

/** When the local clock shows `hour` on `day`, or the moment it jumps past it. */
export function instantAt(day: DayNumber, hour: number, zone: TimeZone): Instant {
  const wall = day * DAY + hour * HOUR;
  const first = wall - offsetAt(wall - DAY, zone);
  const second = wall - offsetAt(first, zone);
  return second + offsetAt(second, zone) === wall ? second : first;
}

export function zoneAt(at: Instant, log: ZoneLog): TimeZone {
  let index = log.length - 1;
  while (index > 0 && (log[index]?.from ?? 0) > at) index--;
  return log[index]?.zone ?? 'UTC';
}

/** What was read up to `readUntil` keeps its zone; what comes after takes the device's new one. */
export function noteZone(log: ZoneLog, zone: TimeZone, readUntil: Instant): ZoneLog {
  if (log[log.length - 1]?.zone === zone) return log;
  if (log.length === 0) return [{ from: 0, zone }];
  return [...log.filter((entry) => entry.from <= readUntil), { from: readUntil + 1, zone }];
}
