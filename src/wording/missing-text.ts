/** Why there is no verdict, and what would bring one. */
import { RULES } from '@/engine/rules';
import type { Missing } from '@/engine/verdict/missing';
import type { Explanation } from './status-text';

const NIGHTS = RULES.hrv.baselineNights;
const WEAR = 'Wear an Apple Watch to bed, charged and snug, with a Sleep Focus on.';
const PERMISSION = 'In Health, check that this app may read Heart Rate Variability';

export function missingText(missing: Missing): Explanation {
  switch (missing.kind) {
    case 'calibrating':
      return {
        title: 'Learning your normal',
        text: WEAR,
      };
    case 'new-source':
      return {
        title: 'A new source of HRV',
        text: `Devices measure HRV differently, so your normal is learned again from ${NIGHTS} nights of this one.`,
      };
    case 'returning':
      return {
        title: 'Welcome back',
        text: `Nights more than ${RULES.baselineWithinDays} days old no longer count, so your normal is learned again.`,
      };
    case 'left-out':
      return {
        title: 'You called it wrong',
        text: 'It enters no baseline. You can put it back under HRV, below.',
      };
    case 'not-synced':
      return {
        title: 'Nothing from last night yet',
        text: 'If you wore a watch to bed, give it a few minutes near your iPhone and refresh.',
      };
    case 'other-source':
      return {
        title: 'HRV from another source',
        text: 'Last night’s HRV is not from the device that your baseline follows, so the two cannot be compared.',
      };
    case 'night-without-hrv':
      return {
        title: 'Sleep, but no HRV last night',
        text: 'A watch samples HRV only now and then, and not at all in Low Power Mode. It may also still be syncing.',
      };
    case 'nights-without-hrv':
      return {
        title: `Sleep, but no HRV for ${missing.nights > RULES.baselineWithinDays ? 'months' : `${missing.nights} nights`}`,
        text: `${PERMISSION}. Apple Watch writes it; Garmin and Whoop write none.`,
      };
    case 'nothing-overnight':
      return {
        title: 'No sleep or HRV in Health',
        text: `${WEAR} Garmin and Whoop write no HRV. ${PERMISSION} and Sleep.`,
      };
    case 'away':
      return {
        title: `No overnight HRV for ${missing.days} days`,
        text: `${WEAR} If you do: ${PERMISSION.replace('In', 'in')}.`,
      };
  }
}
