/** From sleep samples to one night a date. */
import { HOUR, type DayNumber, type Span } from '../support/calendar';
import { compareText, groupBy, sortedBy } from '../support/collections';
import type { HrvWindow, Sleep } from '../day';
import { RULES } from '../rules';
import type { SleepSample } from './samples';
import { countUpTo, coveredMinutes, joinSpans, withoutSpans } from '../support/spans';
import { roundWhole, sum } from '../support/stats';
import {
  instantAt,
  localDay,
  offsetAt,
  zoneAt,
  type TimeZone,
  type ZoneLog,
} from '../support/time-zones';

export interface Night {
  /** Null when only time in bed was recorded. */
  sleep: Sleep | null;
  window: HrvWindow;
  source: string;
}

/** One source's samples, joined across short wakings. */
interface Period extends Span {
  samples: SleepSample[];
  source: string;
  zone: TimeZone;
  minutes: number;
}

const inOrder = (a: SleepSample, b: SleepSample): number =>
  a.start - b.start || a.end - b.end || compareText(a.zone ?? '', b.zone ?? '');

const totalMinutes = (periods: Period[]): number => sum(periods.map((period) => period.minutes));

function periodsOf(source: string, unsorted: SleepSample[], zones: ZoneLog): Period[] {
  const periods: Period[] = [];
  const all = sortedBy(unsorted, inOrder);
  let next = 0;
  for (const { start, end } of joinSpans(all, RULES.sleep.joinGapMin)) {
    const first = next;
    let named: TimeZone | null = null;
    for (let sample = all[next]; sample && sample.start < end; sample = all[++next]) {
      named = sample.zone ?? named;
    }
    const samples = all.slice(first, next);
    const zone = named ?? zoneAt(end, zones);
    periods.push({ start, end, samples, source, zone, minutes: coveredMinutes(samples) });
  }
  return periods;
}

function dateOf({ end, zone }: Period): DayNumber {
  const day = localDay(end, zone);
  return end >= instantAt(day, RULES.sleep.eveningHour, zone) ? day + 1 : day;
}

/** Flying east over the date line gives one date two nights. The later one speaks for it. */
function latestSideOfDateLine(periods: Period[]): Period[] {
  const offsets = periods.map((period) => offsetAt(period.end, period.zone));
  const latest = offsets[offsets.length - 1] ?? 0;
  return periods.filter((_, i) => (offsets[i] ?? 0) - latest < RULES.sleep.dateLineHours * HOUR);
}

/** One source's periods of one date, less its naps. After a night shift, the day's sleep is the night. */
function nightPeriods(periods: Period[], day: DayNumber): Period[] {
  const rule = RULES.sleep;
  // A period of this date ends after 21:00 the evening before, so only its start needs a check.
  const atNight = periods.filter((p) => p.start < instantAt(day, rule.morningHour, p.zone));
  const nightMin = totalMinutes(atNight);
  const longest = periods.reduce((best, period) => (period.minutes > best.minutes ? period : best));
  const onlyDozed = nightMin < rule.nightMin || longest.minutes >= nightMin * rule.shiftTimesNight;
  if (onlyDozed && longest.minutes >= rule.shiftSleepMin) return [longest];
  return nightMin >= rule.fragmentMin ? atNight : [];
}

const isStaged = ({ stage }: SleepSample): boolean => stage !== 'asleep' && stage !== 'inBed';

function bestSource(periods: Period[], day: DayNumber): Period[] {
  const nights = Array.from(
    groupBy(periods, (period) => period.source),
    ([source, own]) => {
      const night = nightPeriods(latestSideOfDateLine(own), day);
      return { source, night, minutes: totalMinutes(night) };
    },
  ).sort((a, b) => b.minutes - a.minutes || compareText(a.source, b.source));
  const enough = (nights[0]?.minutes ?? 0) * RULES.sleep.stagedShare;
  const staged = nights.find(
    ({ night, minutes }) => minutes >= enough && night.some((p) => p.samples.some(isStaged)),
  );
  return (staged ?? nights[0])?.night ?? [];
}

/** Deep wins over REM, and REM over core. Running totals are rounded, so that the parts add up. */
function stagesOf(samples: SleepSample[]): Sleep['stages'] {
  const staged = samples.filter(isStaged);
  if (staged.length === 0) return null;
  const deepOrRem = staged.filter(({ stage }) => stage !== 'core');
  const deep = roundWhole(coveredMinutes(deepOrRem.filter(({ stage }) => stage === 'deep')));
  const upToRem = roundWhole(coveredMinutes(deepOrRem));
  return { rem: upToRem - deep, core: roundWhole(coveredMinutes(staged)) - upToRem, deep };
}

/** Some apps write one row for the whole night, and their time awake on top of it. */
function lessTimeAwake(asleep: SleepSample[], awake: SleepSample[]): SleepSample[] {
  if (awake.length === 0) return asleep;
  const cuts = joinSpans(sortedBy(awake, inOrder), 0);
  return asleep.flatMap((row) => {
    const first = Math.max(0, countUpTo(cuts, row.start) - 1);
    return withoutSpans(row, cuts.slice(first, countUpTo(cuts, row.end)));
  });
}

function nightsOf(
  all: SleepSample[],
  awake: SleepSample[],
  kind: 'sleep' | 'inBed',
  zones: ZoneLog,
): [DayNumber, Night][] {
  const bySource = Array.from(groupBy(all, (sample) => sample.source));
  const periods = bySource.flatMap(([source, own]) =>
    periodsOf(
      source,
      lessTimeAwake(
        own,
        awake.filter((row) => row.source === source),
      ),
      zones,
    ),
  );
  return Array.from(groupBy(periods, dateOf)).flatMap(([day, ofDate]): [DayNumber, Night][] => {
    const night = bestSource(ofDate, day);
    const [first, last] = [night[0], night[night.length - 1]];
    if (!first || !last) return [];
    const samples = ([] as SleepSample[]).concat(...night.map((period) => period.samples));
    const sleep: Sleep = {
      start: first.start,
      end: last.end,
      zone: last.zone,
      minutes: roundWhole(totalMinutes(night)),
      stages: stagesOf(samples),
    };
    const window = { start: first.start, kind, spans: joinSpans(samples, RULES.hrv.bridgeGapMin) };
    return [[day, { sleep: kind === 'sleep' ? sleep : null, window, source: first.source }]];
  });
}

export function nightsByDay(samples: SleepSample[], zones: ZoneLog): Map<DayNumber, Night> {
  const byKind = groupBy(
    samples.filter(({ start, end }) => end > start),
    ({ stage }) => (stage === 'inBed' || stage === 'awake' ? stage : 'asleep'),
  );
  // Sleep is listed last, so that it takes the place of time in bed.
  return new Map([
    ...nightsOf(byKind.get('inBed') ?? [], [], 'inBed', zones),
    ...nightsOf(byKind.get('asleep') ?? [], byKind.get('awake') ?? [], 'sleep', zones),
  ]);
}
