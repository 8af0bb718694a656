/** Health wakes the app while the watch is still syncing, so a verdict waits for the rest of its night. */
import type { Guidance } from '@/engine/guidance';
import type { Instant } from '@/engine/support/calendar';
import { sameData } from '@/engine/support/collections';
import { verdictDueAt } from '@/engine/verdict/waking';
import type { Published } from '@/storage/source-records';
import type { AppState } from './app-state';
import { verdictsSeenOn } from './offers';

/** The wait starts again whenever more of the night arrives. */
function waitOf({ published, now, zone }: AppState, { day, past }: Guidance): Published['wait'] {
  const dueAt = day.verdict.score === null ? null : verdictDueAt(day, past, now, zone);
  if (dueAt === null) return null;
  const night = {
    date: day.date,
    sleepMin: day.sleep?.minutes ?? 0,
    hrvSamples: day.hrv?.taken.length ?? 0,
  };
  const { wait } = published;
  return wait && sameData(wait.night, night) && wait.until <= dueAt
    ? wait
    : { night, until: dueAt };
}

export interface Release {
  published: Published;
  /** Null when it has no time yet, or Health could not be read and so may hold more of the night. */
  dueAt: Instant | null;
  /** There is a verdict, and it may not go out. Once one has, the day's later ones follow it. */
  waiting: boolean;
}

export function releaseOf(state: AppState, guidance: Guidance, appIsOpen: boolean): Release {
  const { published, reading, problem, now } = state;
  const { date, verdict } = guidance.day;
  const upToDate = !reading && !problem;
  const wait = upToDate ? waitOf(state, guidance) : published.wait;
  const dueAt = upToDate && wait ? wait.until : null;
  const seen = (appIsOpen && !reading) || verdictsSeenOn(state, date).length > 0;
  const judged = verdict.score !== null;
  const releasedOn = judged && (seen || (dueAt ?? Infinity) <= now) ? date : published.releasedOn;
  return {
    published: { ...published, wait, releasedOn },
    dueAt,
    waiting: judged && releasedOn !== date,
  };
}
