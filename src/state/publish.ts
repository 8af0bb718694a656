/** From the state out to the widgets, the watch and the notifications. */
import { mondayOf, WEEK_DAYS } from '@/engine/support/calendar';
import { guidanceFor, type Guidance } from '@/engine/guidance';
import { RULES } from '@/engine/rules';
import { nightIsOver } from '@/engine/verdict/waking';
import { summariseWeek, weekClosesAt } from '@/engine/week/summary';
import { buildSnapshot } from '@/services/companion/build-snapshot';
import type { Journal } from '@/storage/journal';
import { morningMessage, weeklyMessage } from '@/wording/notification-text';
import { judgedDays } from '@/wording/week-text';
import type { Context } from './app-state';
import { saveDays } from './days';

async function notifyMorning(
  context: Context,
  journal: Journal,
  guidance: Guidance,
): Promise<void> {
  const { settings, permission, bookmark, today, now, zone, problem } = context.get();
  const { day, past, recommendation } = guidance;
  const wanted =
    settings.morningNotify && permission === 'granted' && bookmark.notifiedOn !== today;
  if (!wanted || !recommendation || problem || !nightIsOver(day, past, now, zone)) return;
  // Recorded first: a crash in between loses one notification, where the other order repeats it.
  if (!(await saveDays(context, journal, [], { ...bookmark, notifiedOn: today }))) return;
  try {
    await context.services.notifier.sendMorning(morningMessage(guidance, recommendation));
  } catch (error) {
    await saveDays(context, journal, [], bookmark);
    throw error;
  }
}

function scheduleWeekly(
  { get, services: { notifier } }: Context,
  { recommendation }: Guidance,
): Promise<void> {
  const { settings, permission, history, today, now, zone } = get();
  const monday = mondayOf(today);
  const week =
    settings.weeklyNotify && permission === 'granted' ? summariseWeek(history, monday) : null;
  if (!week || judgedDays(week) === 0 || now >= weekClosesAt(monday, zone))
    return notifier.cancelWeekly();
  const message = weeklyMessage(week, recommendation ? today : today - 1);
  return notifier.scheduleWeekly(message, monday + WEEK_DAYS - 1, RULES.week.closesHour);
}

/** Must run in turn. One outlet failing stops none of the others, and it never rejects. */
export async function publish(context: Context): Promise<void> {
  const { services, get, set } = context;
  const { profile, history, today, settings, zone } = get();
  if (!profile || !settings.onboarded) return;
  const guidance = guidanceFor(history, today, settings);
  const notificationFailed = (): void => services.reports.send('notification-failed');
  await services.notifier
    .permission()
    .then((permission) => set({ permission }), notificationFailed);
  await Promise.all([
    guidance.day.known &&
      services.companion
        .publish(buildSnapshot(guidance, zone))
        .catch(() => services.reports.send('companion-failed')),
    notifyMorning(context, profile.journal, guidance).catch(notificationFailed),
    scheduleWeekly(context, guidance).catch(notificationFailed),
  ]);
}
