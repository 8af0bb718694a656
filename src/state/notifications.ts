/** Each morning once and each week once, wherever the runner is, and true for as long as it shows. */
import type { Day } from '@/engine/day';
import type { Guidance } from '@/engine/guidance';
import type { Offer } from '@/engine/log';
import { mondayOf, WEEK_DAYS, type DayNumber, type Instant } from '@/engine/support/calendar';
import { localDay } from '@/engine/support/time-zones';
import { summariseWeek, weekClosesAt } from '@/engine/week/summary';
import { isAhead } from '@/services/notifications/notifier';
import type { Published } from '@/storage/source-records';
import { morningMessage, weeklyMessage } from '@/wording/notification-text';
import { judgedDays } from '@/wording/week-text';
import type { AppState } from './app-state';
import type { Context } from './connection';
import type { Writer } from './writer';

/** Recorded first: a crash in between loses one notification, where the other order repeats it. */
async function recordAndSend(
  { get }: Context,
  writer: Writer,
  change: Partial<Published>,
  send: () => Promise<void>,
): Promise<void> {
  const before = get().published;
  try {
    if (!(await writer.save({ published: { ...before, ...change } })))
      throw new Error('Not stored');
    await send();
  } catch (error) {
    await writer.save({ published: before });
    throw error;
  }
}

/** The morning notification has arrived, for this day or for a later one. */
function hasArrived({ published: { morning }, now, zone }: AppState, day: Day): boolean {
  if (!morning || isAhead(morning.at, now) || morning.date < day.date) return false;
  // Over the date line a date can come twice, with a night of its own each time.
  const nightStart = day.sleep?.start ?? day.hrv?.start ?? -Infinity;
  return nightStart <= morning.at || localDay(morning.at, zone) >= day.date;
}

/** Keeps today's notification true, and takes any other away. Resolves to whether today's is on show. */
export function correctMorning({ services, get }: Context, guidance: Guidance): Promise<boolean> {
  const { day } = guidance;
  const isTodays = hasArrived(get(), day) && get().published.morning?.date === day.date;
  return services.notifier.correct('morning-verdict', isTodays ? morningMessage(guidance) : null);
}

/** While the verdict waits, iOS holds the notification, as no later wake is certain. */
export async function notifyMorning(
  context: Context,
  writer: Writer,
  { guidance, offer, dueAt }: { guidance: Guidance; offer: Offer; dueAt: Instant | null },
): Promise<void> {
  const { services, get } = context;
  const { settings, permission, published, now } = get();
  if (hasArrived(get(), guidance.day)) return;
  const message = settings.morningNotify && permission === 'granted' && morningMessage(guidance);
  if (message && dueAt !== null) {
    const at = Math.max(now, dueAt);
    await recordAndSend(context, writer, { morning: { date: guidance.day.date, at, offer } }, () =>
      services.notifier.schedule('morning-verdict', message, at),
    );
  } else if (published.morning && isAhead(published.morning.at, now)) {
    await services.notifier.cancel('morning-verdict');
    await writer.save({ published: { ...published, morning: null } });
  }
}

export async function notifyWeekly(
  context: Context,
  writer: Writer,
  { day }: Guidance,
): Promise<void> {
  const { notifier } = context.services;
  const { settings, permission, published, history, log, now, zone } = context.get();
  const last = published.weekly;
  const waiting = last !== null && isAhead(last.at, now);
  const monday = mondayOf(day.date);
  const countedThrough = day.verdict.score === null ? day.date - 1 : day.date;

  function schedule(weekStart: DayNumber, at: Instant): Promise<void> {
    const message = weeklyMessage(
      summariseWeek({ history, log }, weekStart),
      Math.min(countedThrough, weekStart + WEEK_DAYS - 1),
    );
    return recordAndSend(context, writer, { weekly: { weekStart, at } }, () =>
      notifier.schedule('weekly-summary', message, at),
    );
  }

  if (!settings.weeklyNotify || permission !== 'granted') {
    await notifier.cancel('weekly-summary');
    if (waiting) await writer.save({ published: { ...published, weekly: null } });
    return;
  }
  // Flying east can skip the hour at which it was due.
  if (waiting && !isAhead(weekClosesAt(last.weekStart, zone), now))
    return schedule(last.weekStart, now);
  // Flying west can bring back a Sunday whose summary has been sent.
  const sent =
    last && (waiting ? last.weekStart === monday + WEEK_DAYS : last.weekStart === monday);
  const closesAt = weekClosesAt(monday, zone);
  if (!sent && now < closesAt && judgedDays(summariseWeek({ history, log }, monday)) > 0)
    await schedule(monday, closesAt);
}
