import { baselineDays, sleepOf } from './baseline';
import { present } from '../support/collections';
import type { Day, Past } from '../day';
import { RULES } from '../rules';
import type { Instant } from '../readings/samples';
import { median } from '../support/stats';
import { clockMinutes, type TimeZone } from '../support/time-zones';

const { waking: RULE } = RULES;

const wakeMinutes = ({ sleep, date: day }: Day): number | null =>
  sleep && clockMinutes(sleep.end, sleep.zone, day);

/**
 * Health cannot tell a 3 am waking from getting up. So sleep that ended well before the runner's
 * usual time counts as over only once that time has passed.
 */
export function nightIsOver(day: Day, past: Past, now: Instant, zone: TimeZone): boolean {
  if (day.sleep && now < day.sleep.end) return false;
  const recent = baselineDays(past, sleepOf, RULE.nights).map(wakeMinutes).filter(present);
  const usual = median(recent) ?? RULE.defaultHour * 60;
  const woke = wakeMinutes(day);
  if (woke !== null && woke >= usual - RULE.earlyMin) return true;
  return clockMinutes(now, zone, day.date) >= usual + RULE.graceMin;
}
