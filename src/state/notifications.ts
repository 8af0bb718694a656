/** Each morning once and each week once, wherever the runner is, and true for as long as it shows. */
import type { Guidance } from '@/engine/guidance';
import { RULES } from '@/engine/rules';
import {
  MINUTE,
  mondayOf,
  WEEK_DAYS,
  type DayNumber,
  type Instant,
} from '@/engine/support/calendar';
import { nightState } from '@/engine/verdict/waking';
import { summariseWeek, weekClosesAt } from '@/engine/week/summary';
import type { Published } from '@/storage/source-records';
import { morningMessage, weeklyMessage } from '@/wording/notification-text';
import { judgedDays } from '@/wording/week-text';
import type { Context } from './connection';
import type { Writer } from './writer';

const SYNC_WAIT = RULES.waking.syncMin * MINUTE;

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

export async function notifyMorning(
  context: Context,
  writer: Writer,
  guidance: Guidance,
): Promise<void> {
  const { notifier } = context.services;
  const { settings, permission, published, now, zone, reading, problem } = context.get();
  const { day, past } = guidance;
  const message = morningMessage(guidance);
  // One that lies further ahead than any wait was recorded by a wrong clock.
  const last =
    published.morning && published.morning.at <= now + SYNC_WAIT ? published.morning : null;
  const waiting = last !== null && last.at > now;
  const wanted = settings.morningNotify && permission === 'granted' && message !== null;

  // Over the date line a date can come back, or come twice. A morning is new if its night is.
  const nightStart = day.sleep?.start ?? day.hrv?.start ?? -Infinity;
  if (last && !waiting && day.date <= last.date && nightStart <= last.at)
    return day.date === last.date ? notifier.correct('morning-verdict', message) : undefined;
  if (waiting && !wanted)
    return recordAndSend(context, writer, { morning: null }, () =>
      notifier.cancel('morning-verdict'),
    );

  const night = nightState(day, past, now, zone);
  if (!wanted || reading || problem || night === 'unfinished') return;
  // A short night may be half of one. iOS holds the notification, as no later wake is certain.
  const at = night === 'whole' ? now : waiting ? last.at : now + SYNC_WAIT;
  await recordAndSend(context, writer, { morning: { date: day.date, at } }, () =>
    notifier.schedule('morning-verdict', message, at > now ? at : null),
  );
}

export async function notifyWeekly(
  context: Context,
  writer: Writer,
  { day }: Guidance,
): Promise<void> {
  const { notifier } = context.services;
  const { settings, permission, published, history, log, now, zone } = context.get();
  const last = published.weekly;
  const waiting = last !== null && last.at > now;
  const monday = mondayOf(day.date);
  const countedThrough = day.verdict.score === null ? day.date - 1 : day.date;

  function schedule(weekStart: DayNumber, at: Instant): Promise<void> {
    const message = weeklyMessage(
      summariseWeek({ history, log }, weekStart),
      Math.min(countedThrough, weekStart + WEEK_DAYS - 1),
    );
    return recordAndSend(context, writer, { weekly: { weekStart, at } }, () =>
      notifier.schedule('weekly-summary', message, at > now ? at : null),
    );
  }

  if (!settings.weeklyNotify || permission !== 'granted') {
    await notifier.cancel('weekly-summary');
    if (waiting) await writer.save({ published: { ...published, weekly: null } });
    return;
  }
  // Flying east can skip the hour at which it was due.
  if (waiting && now >= weekClosesAt(last.weekStart, zone)) return schedule(last.weekStart, now);
  // Flying west can bring back a Sunday whose summary has been sent.
  const sent =
    last && (waiting ? last.weekStart === monday + WEEK_DAYS : last.weekStart === monday);
  const closesAt = weekClosesAt(monday, zone);
  if (!sent && now < closesAt && judgedDays(summariseWeek({ history, log }, monday)) > 0)
    await schedule(monday, closesAt);
}
