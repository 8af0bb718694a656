/** What this morning makes of a session that the runner picks in Adjust. */
import { isTrainingRun } from '../load/efforts';
import type { SessionOutline } from '../log';
import type { Morning } from '../morning';
import { RULES } from '../rules';
import { daysFrom, mondayOf, WEEK_DAYS, type DayNumber } from '../support/calendar';
import { fitsLoadRange } from './limits';
import { isRunning, sameOutline } from './outline';
import { plannedOn } from './plan';
import { throughSteps } from './recommendation';
import type { Change } from './step';

export interface ChoiceReview {
  /** What the rules would turn it into, had it been planned. */
  eased: Change | null;
  /** The date of another long run in the same week, done or planned. */
  otherLongRun: DayNumber | null;
  aboveRange: boolean;
}

export function otherLongRunOf({
  day: { date },
  efforts,
  runner,
  habits,
}: Morning): DayNumber | null {
  const { leastMin, timesOthers } = RULES.trainingWeek.longRun;
  const longMin = Math.max(leastMin, (habits.easyRunMin ?? 0) * timesOthers);
  const done = efforts.find(
    (each) =>
      date - each.date <= RULES.session.longRunsApartDays &&
      isTrainingRun(each) &&
      each.minutes >= longMin,
  );
  const rest = daysFrom(date + 1, mondayOf(date) + WEEK_DAYS - 1);
  return done?.date ?? rest.find((each) => plannedOn(runner, each)?.kind === 'long') ?? null;
}

export function reviewOf(morning: Morning, choice: SessionOutline): ChoiceReview {
  const ruled = throughSteps({ ...morning, planned: choice }, [choice, { kind: 'chosen' }]);
  return {
    eased: sameOutline(ruled[0], choice) ? null : ruled,
    otherLongRun: choice.kind === 'long' ? otherLongRunOf(morning) : null,
    aboveRange: isRunning(choice) && !fitsLoadRange(morning)(choice),
  };
}
