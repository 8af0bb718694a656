/** The part of expo-notifications that the app uses, over a notification centre in memory. */
interface Content {
  title: string;
  body: string;
}

const untouched = () => ({
  alerts: [] as Content[],
  onShow: new Map<string, Content>(),
  waiting: new Map<string, { content: Content; trigger: any }>(),
});

const inner = untouched();

function deliver(identifier: string, { interruptionLevel, sound = true, ...content }: any) {
  inner.onShow.set(identifier, content);
  if (sound || interruptionLevel !== 'passive') inner.alerts.push(content);
}

/** iOS delivers what is due whether or not the app is running. */
function upToDate() {
  for (const [identifier, { content, trigger }] of inner.waiting) {
    if (trigger.date > Date.now()) continue;
    inner.waiting.delete(identifier);
    deliver(identifier, content);
  }
  return inner;
}

export const centre = {
  status: 'undetermined',
  /** What the runner taps when iOS asks. */
  answer: 'granted',
  broken: false,
  /** Each one that lit up the phone or made a sound. */
  get delivered() {
    return upToDate().alerts;
  },
  /** What Notification Centre lists now. */
  get shown() {
    return upToDate().onShow;
  },
  get pending() {
    return upToDate().waiting;
  },
  reset() {
    Object.assign(centre, { status: 'undetermined', answer: 'granted', broken: false });
    Object.assign(inner, untouched());
  },
};

export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = () => {};
export const getPermissionsAsync = async () => ({ status: centre.status });

export async function requestPermissionsAsync() {
  if (centre.status === 'undetermined') centre.status = centre.answer;
  return { status: centre.status };
}

export async function scheduleNotificationAsync({ identifier, content, trigger }: any) {
  if (centre.broken) throw new Error('Could not schedule');
  // The library drops the milliseconds.
  if (trigger && trigger.date - (trigger.date % 1000) <= Date.now())
    throw new Error('The date has passed');
  if (trigger) centre.pending.set(identifier, { content, trigger });
  else deliver(identifier, content);
}

export const getPresentedNotificationsAsync = async () =>
  Array.from(centre.shown, ([identifier, content]) => ({ request: { identifier, content } }));
export const dismissNotificationAsync = async (id: string) => void centre.shown.delete(id);
export const dismissAllNotificationsAsync = async () => centre.shown.clear();
export const cancelScheduledNotificationAsync = async (id: string) =>
  void centre.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => centre.pending.clear();
