/** Why there is no verdict, and what would bring one. A title fits beside the ring, a text in two lines. */
import { RULES } from '@/engine/rules';
import type { Missing } from '@/engine/verdict/missing';
import { isWatch, sourceName } from './source-text';
import type { Explanation } from './status-text';

const NIGHTS = RULES.hrv.baselineNights;
const CHECK_ACCESS = 'In Health, check access to Heart Rate Variability';

export function moreNights(nights: number): string {
  return nights === 1 ? 'one more night' : `${nights} more nights`;
}

/** Any other source is known only by the name of its app, which cannot be worn. */
function wear(source: string | null): string {
  return isWatch(source)
    ? 'Wear your Apple Watch to bed'
    : `Record each night with ${sourceName(source)}`;
}

function sync(source: string | null): string {
  return isWatch(source)
    ? 'Keep your Apple Watch near your iPhone, then refresh.'
    : `Open ${sourceName(source)} so that it syncs, then refresh.`;
}

export function missingText(missing: Missing): Explanation {
  switch (missing.kind) {
    case 'calibrating':
      return {
        title: 'Learning your normal',
        text: `It takes ${NIGHTS} nights, and one to compare with them. ${wear(missing.source)}.`,
      };
    case 'new-source':
      return {
        title: `Now using ${sourceName(missing.source)}`,
        text: `Devices differ, so your normal is learned again. ${wear(missing.source)}.`,
      };
    case 'returning':
      return {
        title: 'Relearning your normal',
        text: `A night counts for only ${RULES.baselineWithinDays} days. ${wear(missing.source)}.`,
      };
    case 'left-out':
      return { title: 'Night left out', text: 'You can put it back under HRV, below.' };
    case 'other-source':
      return {
        title: `HRV from ${sourceName(missing.other)} only`,
        text: `${wear(missing.source)}, or ${sourceName(missing.other)} takes over after ${moreNights(missing.nightsLeft)}.`,
      };
    case 'not-synced':
      return {
        title: 'Nothing from last night',
        text: `It may still be syncing. ${sync(missing.source)}`,
      };
    case 'night-without-hrv':
      return {
        title: 'Sleep, but no HRV',
        text: `${sync(missing.source)}${isWatch(missing.source) ? ' It takes no HRV in Low Power Mode.' : ''}`,
      };
    case 'by-day-only':
      return {
        title: 'HRV by day only',
        text: `A verdict needs HRV taken while you sleep. ${wear(missing.source)}.`,
      };
    case 'nights-without-hrv':
      return {
        title: 'Only sleep is arriving',
        text: missing.silence
          ? `None arrives from ${sourceName(missing.silence.source)}. ${CHECK_ACCESS} for this app.`
          : `Apple Watch writes it; Garmin and Whoop do not. ${CHECK_ACCESS}.`,
      };
    case 'nothing-overnight':
      return {
        title: 'No sleep or HRV in Health',
        text: `Wear an Apple Watch to bed. ${CHECK_ACCESS} and Sleep.`,
      };
    case 'away':
      return {
        title: 'No nights recorded',
        text: `${wear(missing.silence.source)}. ${CHECK_ACCESS} and Sleep.`,
      };
  }
}
