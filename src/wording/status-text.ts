/** What the app says when something has gone wrong. */
import type { ReadFailure } from '@/health/source';
import type { SendFailure } from '@/services/watch/watch';

export interface Explanation {
  title: string;
  text: string;
}

export const DISCLAIMER =
  'This is training guidance, not medical advice, and the app is not a medical device. It cannot detect illness or injury. See a clinician about fever, chest pain, breathlessness or anything else that worries you.';

/** With `unusable` Health answered, and the app failed on what it was given. */
export type ReadProblem = ReadFailure | 'empty' | 'unusable';

export const HEALTH_PROBLEM: Record<ReadProblem, Explanation> = {
  empty: {
    title: 'Health access needed',
    text: 'Health returned nothing. Either this app is not allowed to read it, or it holds no readings yet.',
  },
  locked: {
    title: 'Health is locked',
    text: 'Health data can be read only while your iPhone is unlocked. Nothing is lost.',
  },
  timeout: {
    title: 'Health is not answering',
    text: 'It took too long this time. Nothing is lost.',
  },
  failed: {
    title: 'Health could not be read',
    text: 'It gave an error this time. Nothing is lost.',
  },
  unavailable: {
    title: 'Health is not available',
    text: 'This device has no Apple Health, or access to it is restricted.',
  },
  unusable: {
    title: 'Your readings could not be worked out',
    text: 'Health answered, but the app ran into a fault of its own. Nothing is lost.',
  },
};

export type ActionKind = 'change' | 'watch' | 'history';

const OWN_FAULT = 'The app ran into a fault of its own. Your data is safe; please try again.';

export const ACTION_FAILURE: Record<ActionKind, Explanation> = {
  change: { title: 'Your change was not made', text: OWN_FAULT },
  watch: { title: 'Your watch was not updated', text: OWN_FAULT },
  history: { title: 'Earlier days could not be shown', text: OWN_FAULT },
};

export const NOT_SAVED: Explanation = {
  title: 'Not saved',
  text: 'It could not be stored. Your device may be full.',
};

export const ACCESS_STEPS = [
  'Tap Open Health, then your picture.',
  'Under Privacy, tap Apps, then HR Advisor.',
  'Tap Turn On All, then come back here.',
];

export const SETTINGS_ROUTE =
  'The same switches are in Settings, under Privacy & Security, then Health.';

export const SEND_FAILURE: Record<SendFailure | 'timeout', string> = {
  timeout: 'The watch has not answered. If the workout arrives after all, the card will say so.',
  unsupported:
    'This iPhone or watch cannot take scheduled workouts. They need iOS 17 and watchOS 10.',
  'no-watch': 'No Apple Watch is paired with this iPhone.',
  refused:
    'Scheduling workouts is switched off for this app. You can allow it in the Watch app, under Workout.',
  'not-scheduled': 'The workout did not reach the watch’s schedule. Please try again.',
};

export const STORAGE_PROBLEM: Record<
  'unreadable' | 'full' | 'too-new' | 'unsaved' | 'repaired',
  Explanation
> = {
  unreadable: {
    title: 'Your data could not be opened',
    text: 'Nothing has been changed or deleted. Unlock your iPhone and try again.',
  },
  full: {
    title: 'Your storage is full',
    text: 'The app needs a little room to open your data. Nothing is lost. Free some space and try again.',
  },
  'too-new': {
    title: 'Update the app',
    text: 'Your data was saved by a newer version. It is untouched, and opens again once the app is updated.',
  },
  unsaved: {
    title: 'Not saved yet',
    text: 'What you see could not be stored; your device may be full. The app tries again at each refresh.',
  },
  repaired: {
    title: 'A stored record was damaged',
    text: 'It was set aside, and history is read from Health again. It is worth checking your settings and your week.',
  },
};
