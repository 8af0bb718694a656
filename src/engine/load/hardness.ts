/** Whether an effort was easy, hard or race-sized for this runner, and on what ground. */
import type { Day, Workout } from '../day';
import type { EffortMark, LogEntry } from '../log';
import type { Activity } from '../readings/samples';
import { RULES } from '../rules';
import type { RunKind } from '../runner';
import { present } from '../support/collections';
import { clamp, exact, median, percentile } from '../support/stats';
import { reserveAt } from './intensity';

const { effort: RULE } = RULES;

export interface Size {
  minutes: number;
  /** Share of heart-rate reserve; null without a heart rate. */
  reserve: number | null;
}

/** Pulses differ, so efforts are judged against the runner's own runs. */
export interface UsualPulse {
  /** What a reserve is multiplied by before it is judged. The two below include it. */
  scale: number;
  /** Null until there are enough runs. */
  medianRun: number | null;
  briskFrom: number;
}

export function usualPulseOf(runs: readonly Size[], ownMaximum: boolean): UsualPulse {
  const reserves = runs.map(({ reserve }) => reserve).filter(present);
  const middle = reserves.length < RULE.medianRun.needsRuns ? null : median(reserves);
  if (!middle) return { scale: 1, medianRun: null, briskFrom: Infinity };
  const medianRun = ownMaximum ? middle : clamp(middle, ...RULE.medianRun.reserve);
  const scale = medianRun / middle;
  const easyRun = (percentile(reserves, RULE.briskRun.percentile) ?? 0) * scale;
  return { scale, medianRun, briskFrom: exact(easyRun + RULE.briskRun.above) };
}

export interface Hardness {
  /** Quality and long are the hard efforts. */
  kind: RunKind;
  raceSized: boolean;
  /** `asked`: the card showed quality that day. `brisk`: well above the runner's easy runs. */
  ground:
    'mark' | 'race-date' | 'length' | 'average' | 'repeats' | 'brisk' | 'asked' | 'left-recording';
}

/** What is judged. Its own `reserve` is scaled already; those of its workouts are not. */
interface Subject extends Size {
  activity: Activity;
  workouts: readonly Workout[];
  day: Day;
  entry: LogEntry | undefined;
  mark: EffortMark | null;
  /** It is the longest run on the date of the runner's race. */
  raced: boolean;
}

function reaches(
  { minutes, reserve }: Size,
  levels: readonly (readonly [number, number])[],
): boolean {
  return levels.some((level) => minutes >= level[0] && (reserve ?? 0) >= level[1]);
}

function isRaceSized(size: Size): boolean {
  return size.reserve === null
    ? size.minutes >= RULE.raceWithoutHeartRateMin
    : reaches(size, RULE.race);
}

function hasRepeats({ workouts, day }: Subject, { scale, medianRun }: UsualPulse): boolean {
  const least = exact(Math.max(RULE.repeats.reserve, (medianRun ?? 0) + RULE.repeats.above));
  return workouts.some(
    ({ hardestHr }) => exact((reserveAt(hardestHr, day.heartRange) ?? 0) * scale) >= least,
  );
}

/** Averages hide repeats, so a run is also judged by the runner's others, and by what was asked of it. */
function runGround(
  { minutes, reserve }: Size,
  { day, entry }: Subject,
  { medianRun, briskFrom }: UsualPulse,
): 'asked' | 'brisk' | null {
  const { minutes: leastMin, reserve: briskReserve, aboveMedian } = RULE.briskRun;
  const aboveUsual = medianRun === null ? briskReserve : exact(medianRun + aboveMedian);
  if (minutes < leastMin || (reserve !== null && reserve < aboveUsual)) return null;
  if (entry?.offered?.session.kind === 'quality') return 'asked';
  const ready = (entry?.offered ?? day).verdict.tier === 'ready';
  return reserve !== null && reserve >= briskReserve && (ready || reserve >= briskFrom)
    ? 'brisk'
    : null;
}

export function hardnessOf(subject: Subject, pulse: UsualPulse): Hardness {
  const { activity, minutes, reserve, workouts, mark } = subject;
  const run = activity === 'run';
  const long = (run && minutes >= RULE.longRunMin) || reaches(subject, RULE.long);
  const hard = (ground: Hardness['ground'], raceSized = false): Hardness => ({
    kind: long ? 'long' : 'quality',
    raceSized,
    ground,
  });
  const easy = (ground: Hardness['ground']): Hardness => ({
    kind: 'easy',
    raceSized: false,
    ground,
  });

  if (mark && mark !== 'easy') return hard('mark', mark === 'race');
  if (!mark && subject.raced) return hard('race-date', true);
  if (run && minutes > RULE.leftRecordingOverMin && (reserve ?? 1) < RULES.load.realWorkReserve)
    return easy('left-recording');
  if (mark) return easy('mark');

  // A race between a warm-up and a cool-down is still a race, so each part is judged alone too.
  const sizes: Size[] = [subject];
  if (workouts.length > 1) sizes.push(...workouts.map((each) => scaledSize(each, pulse)));
  if ((run || activity === 'multisport') && sizes.some(isRaceSized)) return hard('average', true);
  if (long) return hard('length');
  if (sizes.some((each) => reaches(each, RULE.quality))) return hard('average');
  if (run && hasRepeats(subject, pulse)) return hard('repeats');
  const ground = run && sizes.map((each) => runGround(each, subject, pulse)).find(present);
  return ground ? hard(ground) : easy('average');
}

export function scaledSize({ minutes, reserve }: Size, { scale }: UsualPulse): Size {
  return { minutes, reserve: reserve && exact(reserve * scale) };
}
