/** Whether all of last night has reached Health, which gets it from the watch in pieces. */
import type { Day, Past } from '../day';
import { RULES } from '../rules';
import { MINUTE, type Instant } from '../support/calendar';
import { present } from '../support/collections';
import { median } from '../support/stats';
import { clockMinutes, instantAt, type TimeZone } from '../support/time-zones';
import { baselineDays, hrvOf, sleepOf } from './baseline';

const { waking: RULE } = RULES;

const wakeMinutes = ({ sleep, date }: Day): number | null =>
  sleep && clockMinutes(sleep.end, sleep.zone, date);

function usualWakeMinutes(past: Past): number {
  const recent = baselineDays(past, sleepOf, RULE.nights).map(wakeMinutes).filter(present);
  return median(recent) ?? RULE.defaultHour * 60;
}

function usuallyUpBy({ date }: Day, past: Past, zone: TimeZone): Instant {
  return Math.round(instantAt(date, (usualWakeMinutes(past) + RULE.graceMin) / 60, zone));
}

function usuallyRecordsSleep(past: Past): boolean {
  const nights = baselineDays(past, hrvOf, RULE.nights);
  return nights.filter(({ sleep }) => sleep).length > nights.length / 2;
}

/** Sleep from another app says nothing about how far the watch has synced. */
function hrvHasSynced({ sleep, hrv, hrvFromSleepSource }: Day): boolean {
  if (!sleep || !hrv) return false;
  return hrvFromSleepSource || hrv.taken.some(({ at }) => at >= (sleep.start + sleep.end) / 2);
}

/**
 * `whole`: sleep has ended near the usual time, and its HRV is in. `short`: the runner is probably
 * up, but the rest of the night may still be on the watch. `unfinished`: they may be asleep, or yet
 * to sleep, since Health cannot tell a 3 am waking or a night shift from getting up.
 */
export type NightState = 'unfinished' | 'short' | 'whole';

export function nightState(day: Day, past: Past, now: Instant, zone: TimeZone): NightState {
  if (day.sleep ? now < day.sleep.end : usuallyRecordsSleep(past)) return 'unfinished';
  const woke = wakeMinutes(day);
  if (woke !== null && woke >= usualWakeMinutes(past) - RULE.earlyMin)
    return hrvHasSynced(day) ? 'whole' : 'short';
  return now >= usuallyUpBy(day, past, zone) ? 'short' : 'unfinished';
}

/** When the verdict may go out if no more of the night arrives. Null if not today, as things stand. */
export function verdictDueAt(day: Day, past: Past, now: Instant, zone: TimeZone): Instant | null {
  const night = nightState(day, past, now, zone);
  if (night !== 'short') return night === 'whole' ? now : null;
  const at = Math.max(now, usuallyUpBy(day, past, zone)) + RULE.syncMin * MINUTE;
  return at < instantAt(day.date + 1, 0, zone) ? at : null;
}
