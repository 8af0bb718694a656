import { baselineDays, sleepOf } from './baseline';
import { present } from '../support/collections';
import type { Day, Past } from '../day';
import { RULES } from '../rules';
import type { Instant } from '../support/calendar';
import { median } from '../support/stats';
import { clockMinutes, type TimeZone } from '../support/time-zones';

const { waking: RULE } = RULES;

const wakeMinutes = ({ sleep, date: day }: Day): number | null =>
  sleep && clockMinutes(sleep.end, sleep.zone, day);

/**
 * `whole`: sleep has ended near the usual time. `short`: it ended well before, or is missing, and
 * the usual time has passed, so the rest may still be on the watch. Until then it is `unfinished`,
 * since Health cannot tell a 3 am waking from getting up.
 */
export type NightState = 'unfinished' | 'short' | 'whole';

export function nightState(day: Day, past: Past, now: Instant, zone: TimeZone): NightState {
  if (day.sleep && now < day.sleep.end) return 'unfinished';
  const recent = baselineDays(past, sleepOf, RULE.nights).map(wakeMinutes).filter(present);
  const usual = median(recent) ?? RULE.defaultHour * 60;
  const woke = wakeMinutes(day);
  if (woke !== null && woke >= usual - RULE.earlyMin) return 'whole';
  return clockMinutes(now, zone, day.date) >= usual + RULE.graceMin ? 'short' : 'unfinished';
}
