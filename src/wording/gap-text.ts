/** What a card says when it has nothing to show. */
import type { Day } from '@/engine/day';
import { RULES } from '@/engine/rules';
import type { Gap, Subject } from '@/engine/week/gaps';
import type { Explanation } from './status-text';

const NIGHTS = RULES.hrv.baselineNights;

export const NOT_READ: Explanation = {
  title: 'Not read yet',
  text: 'This fills in once Health has been read.',
};

const WORKOUTS_HIDDEN: Explanation = {
  title: 'Workouts are not shared',
  text: 'In Health, let this app read Workouts again.',
};

interface Words {
  noun: string;
  /** What brings the data. */
  advice: string;
  /** How much of it a first figure takes, where one reading is not enough. */
  tooEarly?: Explanation;
}

const WORDS: Record<Subject, Words> = {
  verdicts: {
    noun: 'verdicts',
    advice: 'A verdict needs overnight HRV, so wear your Apple Watch to bed.',
    tooEarly: {
      title: 'Not enough nights yet',
      text: `Verdicts start after ${NIGHTS} nights of HRV, and each week is summed up on Sunday evening.`,
    },
  },
  hrv: { noun: 'HRV', advice: 'Each night that an Apple Watch records appears here.' },
  sleep: {
    noun: 'sleep recorded',
    advice: 'Wear your Apple Watch to bed, with a Sleep Focus on.',
    tooEarly: {
      title: 'No usual night yet',
      text: `After ${RULES.sleep.usualNeeds} nights of recorded sleep, short nights add up here.`,
    },
  },
  load: {
    noun: 'workouts',
    advice: 'Each workout that Health records adds to your load.',
    tooEarly: {
      title: 'No usual week yet',
      text: 'The chart starts after a few weeks of recorded workouts.',
    },
  },
  vo2: { noun: 'VO2 max', advice: 'An Apple Watch estimates it on outdoor runs and brisk walks.' },
  week: {
    noun: 'readings',
    advice: 'HRV, sleep and workouts appear here once Health has them.',
    tooEarly: { title: 'No full week yet', text: 'It appears on Sunday evening.' },
  },
};

/** `period` follows "in", as in "these 14 nights". */
export function gapText(
  gap: Exclude<Gap, 'unread'>,
  subject: Subject,
  period: string,
): Explanation {
  if (gap === 'workouts-hidden') return WORKOUTS_HIDDEN;
  const { noun, advice, tooEarly } = WORDS[subject];
  if (gap === 'too-early' && tooEarly) return tooEarly;
  const text = gap === 'over' ? `This week’s ${noun} are summed up on Sunday evening.` : advice;
  return { title: `No ${noun} in ${period}`, text };
}

/** For a day that has been read. */
export function noVerdictText(day: Day): string {
  if (!day.known) return 'This is before your history begins.';
  if (day.hrv) return 'Your baseline was still being learned.';
  if (day.leftOutHrv) return 'You left this night’s HRV out.';
  return day.hrvSources.all.length > 0
    ? 'This night’s HRV is not from the device that your baseline follows.'
    : 'Health has no overnight HRV for this night.';
}
