/**
 * Version 1 kept the runner's choices inside each day, and everything else in a bookmark. This
 * names no type or rule of the app, so that it goes on giving version 2 whatever those become.
 */
import dayjs from 'dayjs';

type Fields = Record<string, unknown>;

interface Day extends Fields {
  day: number;
  hrv: Fields | null;
  lastWatchHrv: number | null;
  restingHr: Fields | null;
  baseline: { rhrMean: number | null };
  verdict: { tier: string; score: number | null };
  cautions: string[];
  revised: Fields | null;
  choice: { feeling: string | null; plan: { kind: string } | null; sent: Fields | null };
}

interface Bookmark {
  lastRead: number | null;
  birthYear: number | null;
  zones: unknown;
  notifiedOn: number | null;
}

const DAY_MS = 86_400_000;
const SOURCE_KEY = /^(advisor\/[^/]+)\/(?:bookmark|days\/(-?\d+))$/;

function dayFrom(
  { day, cautions: _c, revised: _r, choice: _h, ...rest }: Day,
  birthYear: number | null,
): Fields {
  // Version 1 did not say which app a reading came from, only whether a watch had written lately.
  const watch = rest.lastWatchHrv !== null && day - rest.lastWatchHrv / DAY_MS <= 60;
  const chosen = watch ? 'apple-watch' : 'another app';
  const sources = (reading: Fields | null): Fields => ({ all: reading ? [chosen] : [], chosen });
  const age = birthYear && new Date(day * DAY_MS).getUTCFullYear() - birthYear;
  return {
    ...rest,
    date: day,
    hrv: rest.hrv && { ...rest.hrv, taken: [] },
    leftOutHrv: null,
    hrvSources: sources(rest.hrv),
    restingSources: sources(rest.restingHr),
    workoutsHidden: false,
    heartRange: {
      resting: rest.baseline.rhrMean ?? 60,
      ...(age === null ? { max: 190, basis: 'default' } : { max: 208 - 0.7 * age, basis: 'age' }),
    },
    lastRun: null,
  };
}

/** What version 1's main button led to, before any adjustment. */
function sessionOffered(
  { verdict: { tier, score }, cautions, choice }: Day,
  quality: Fields,
): Fields {
  const points = score ?? 0;
  const tired = choice.feeling === 'tired';
  const walk = { kind: 'walk', minutes: points < 25 ? 20 : 30 };
  if (choice.feeling === 'unwell') return { kind: 'off' };
  if (tier === 'rest') return tired || points < 15 ? { kind: 'off' } : walk;
  if (tier === 'easy') return tired ? walk : { kind: 'easy', minutes: points < 50 ? 30 : 45 };
  if (!tired && cautions.length === 0) return quality;
  return { kind: 'easy', minutes: !tired && cautions.join() === 'enough-quality' ? 45 : 30 };
}

function entryFrom(day: Day, style: unknown): Fields {
  const { feeling, plan, sent } = day.choice;
  const adjusted = plan && { minutes: null, ...plan };
  const quality = { kind: 'quality', style, minutes: null };
  const session = adjusted ?? sessionOffered(day, quality);
  const gaveWay = session.kind === 'quality' ? null : quality;
  return {
    date: day.day,
    feeling: feeling === 'unwell' ? null : feeling,
    adjusted: feeling === 'tired' ? null : adjusted,
    adjustedWhenTired: feeling === 'tired' ? adjusted : null,
    sent,
    offered: day.verdict.score === null ? null : { verdict: day.verdict, session, gaveWay },
    revised: day.revised,
    marks: [],
    hrvLeftOut: false,
  };
}

/** Unwell ended at midnight, so each run of such days is one illness that is over. */
function illnessesFrom(days: Day[]): Fields[] {
  const illnesses: { from: number; until: number }[] = [];
  for (const { day } of days.filter(({ choice }) => choice.feeling === 'unwell')) {
    const latest = illnesses[illnesses.length - 1];
    if (latest?.until === day) latest.until++;
    else illnesses.push({ from: day, until: day + 1 });
  }
  return illnesses;
}

function migrateSource(
  prefix: string,
  old: ReadonlyMap<string, unknown>,
  next: Map<string, unknown>,
): void {
  const style =
    (old.get('advisor/settings') as Fields | null)?.qualityPref === 'tempo' ? 'tempo' : 'intervals';
  const bookmark = (old.get(`${prefix}/bookmark`) ?? {}) as Partial<Bookmark>;
  const { lastRead = null, birthYear = null, zones = [], notifiedOn = null } = bookmark;
  const all: Day[] = [];
  for (const [key, data] of old) {
    const [, source, page] = SOURCE_KEY.exec(key) ?? [];
    if (source !== prefix || page === undefined) continue;
    const days = data as Day[];
    try {
      next.set(
        `${prefix}/log/${page}`,
        days.map((day) => entryFrom(day, style)),
      );
      all.push(...days);
      next.set(
        key,
        days.map((day) => dayFrom(day, birthYear)),
      );
    } catch {
      // A damaged page stays as it is, and is set aside when it is read.
    }
  }
  all.sort((a, b) => a.day - b.day);
  const sentOn = all.filter(({ choice }) => choice.sent).pop()?.day ?? null;
  next.delete(`${prefix}/bookmark`);
  next.set(`${prefix}/runner`, {
    birthYear,
    maxHr: null,
    week: null,
    illnesses: illnessesFrom(all),
    weekProposed: false,
    pausedWeek: null,
  });
  next.set(`${prefix}/published`, {
    morning: notifiedOn === null ? null : { date: notifiedOn, at: lastRead ?? 0 },
    weekly: null,
    watchUsedOn: sentOn,
  });
  // As if nothing had been read, so that every day is judged again and no baseline mixes rules.
  next.set(`${prefix}/sync`, {
    lastRead,
    zones,
    firstSamples: null,
    readThrough: null,
    fillFrom: null,
    filledOn: null,
  });
}

/** A year was always a trial and then a year. */
function entitlementFrom(old: Fields): Fields {
  const end =
    old.plan === 'yearly' && typeof old.expiresAt === 'number' ? dayjs(old.expiresAt) : null;
  return { ...old, trialEndsAt: end && end.subtract(1, 'year').valueOf() };
}

export function fromVersion1(old: ReadonlyMap<string, unknown>): Map<string, unknown> {
  const next = new Map(old);
  const sources = new Set<string>();
  for (const [key, data] of old) {
    const fields: Fields = { ...(data as Fields) };
    if (key === 'advisor/settings')
      next.set(key, { ...fields, notifyOffered: fields.morningNotify });
    if (key.endsWith('/entitlement')) next.set(key, entitlementFrom(fields));
    const source = SOURCE_KEY.exec(key)?.[1];
    if (source) sources.add(source);
  }
  for (const prefix of sources) migrateSource(prefix, old, next);
  return next;
}
