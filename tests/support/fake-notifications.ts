/** The part of expo-notifications that the app uses, over a notification centre in memory. */
const untouched = () => ({
  status: 'undetermined',
  /** What the runner taps when iOS asks. */
  answer: 'granted',
  broken: false,
  delivered: [] as { title: string; body: string }[],
  pending: new Map<string, { content: { title: string; body: string }; trigger: any }>(),
});

export const centre = { ...untouched(), reset: () => void Object.assign(centre, untouched()) };

export const SchedulableTriggerInputTypes = { CALENDAR: 'calendar' };
export const setNotificationHandler = () => {};
export const getPermissionsAsync = async () => ({ status: centre.status });

export async function requestPermissionsAsync() {
  if (centre.status === 'undetermined') centre.status = centre.answer;
  return { status: centre.status };
}

export async function scheduleNotificationAsync({ identifier, content, trigger }: any) {
  if (centre.broken) throw new Error('Could not schedule');
  if (trigger) centre.pending.set(identifier, { content, trigger });
  else centre.delivered.push(content);
}

export const cancelScheduledNotificationAsync = async (id: string) =>
  void centre.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => centre.pending.clear();
export const dismissAllNotificationsAsync = async () => void (centre.delivered = []);
