/** What the app says when it has no verdict, or when something has gone wrong. */
import type { ReadFailure } from '@/health/source';
import type { SendFailure, WatchWorkout } from '@/services/watch/watch';
import { RULES } from '@/engine/rules';

export interface Explanation {
  title: string;
  text: string;
}

export const DISCLAIMER =
  'This is training guidance, not medical advice, and the app is not a medical device. It cannot detect illness or injury. See a clinician about fever, chest pain, breathlessness or anything else that worries you.';

export const HEALTH_PROBLEM: Record<ReadFailure | 'empty', Explanation> = {
  empty: {
    title: 'Health access needed',
    text: 'Health returned nothing. Either this app is not allowed to read it, or your watch has not recorded anything lately.',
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
};

export const ACCESS_STEPS = [
  'Open the Health app and tap your picture.',
  'Under Privacy, tap Apps, then HR Advisor.',
  'Tap Turn On All, then come back here.',
];

const WEAR = 'Wear your Apple Watch to bed, charged and snug, with a Sleep Focus on.';

export const NO_VERDICT: Record<'calibrating' | 'no_data' | 'no-hrv', Explanation> = {
  calibrating: {
    title: 'Learning your normal',
    text: `A verdict compares last night with ${RULES.hrv.baselineNights} earlier nights. ${WEAR}`,
  },
  no_data: {
    title: 'Nothing from last night yet',
    text: `If you wore your watch, give it a few minutes near your iPhone and refresh. For tonight: ${WEAR.charAt(0).toLowerCase()}${WEAR.slice(1)}`,
  },
  'no-hrv': {
    title: 'Sleep, but no HRV',
    text: 'Health has your sleep but no overnight HRV. Apple Watch writes it; Garmin and Whoop do not share theirs with Health. If you do wear an Apple Watch to bed, check that Health shares Heart Rate Variability with this app.',
  },
};

export const BY_FEEL: Explanation = {
  title: 'Go by feel today',
  text: 'Start easy, and see how your legs and breathing are after ten minutes. If in doubt, keep it conversational.',
};

export const SEND_FAILURE: Record<SendFailure, string> = {
  unsupported:
    'This iPhone or watch cannot take scheduled workouts. They need iOS 17 and watchOS 10.',
  'no-watch': 'No Apple Watch is paired with this iPhone.',
  refused:
    'Scheduling workouts is switched off for this app. You can allow it in the Watch app, under Workout.',
  'not-scheduled': 'The workout did not reach the watch’s schedule. Please try again.',
};

export function workoutText({
  title,
  warmupMin,
  zoneMin,
  hrZone,
  cooldownMin,
}: WatchWorkout): string {
  return `${title}: ${warmupMin} min warm-up, ${zoneMin} min in zone ${hrZone}, ${cooldownMin} min cool-down.`;
}

export const STORAGE_PROBLEM: Record<
  'unreadable' | 'too-new' | 'unsaved' | 'repaired',
  Explanation
> = {
  unreadable: {
    title: 'Your data could not be opened',
    text: 'Nothing has been changed or deleted. Unlock your iPhone and try again.',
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
    text: 'It was set aside, and history is read from Health again. It is worth checking your settings.',
  },
};

export const NO_HRV_HEADLINE = {
  label: 'No HRV',
  reason: 'A verdict needs overnight HRV, and Health has none.',
};
