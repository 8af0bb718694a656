/** One morning as lines of text, for the command line. */
import { isoDate, type DayNumber } from '@/engine/support/calendar';
import type { History } from '@/engine/day';
import { guidanceFor, type Recommendation, type Guidance } from '@/engine/guidance';
import { DEFAULT_PREFERENCES } from '@/engine/session/session';
import { FACTORS } from '@/engine/verdict/verdict';
import {
  keepText,
  movedTag,
  moveText,
  reminderText,
  runsText,
} from '@/wording/recommendation-text';
import { cautionText } from '@/wording/caution-text';
import { factorOf } from '@/wording/factor-text';
import { fullDate } from '@/wording/format';
import { crossingText, roomText } from '@/wording/load-text';
import { heldText } from '@/wording/rule-text';
import {
  blockRows,
  feelText,
  sessionPhrase,
  sessionTags,
  sessionTitle,
  startingPointText,
} from '@/wording/session-text';
import { doubtText, reasonOf, verdictLine } from '@/wording/verdict-text';

type Line = string | null;

function sessionLines(guidance: Guidance, recommendation: Recommendation): Line[] {
  const { session, alternative } = recommendation;
  const facts = [...sessionTags(session), movedTag(recommendation)].filter(Boolean).join(', ');
  const cautions = alternative ? recommendation.cautions.map(cautionText) : [];
  return [
    `Suggested: ${sessionTitle(session)} (${facts})`,
    ...cautions.map(({ short, why }) => `  Caution: ${short}. ${why}`),
    alternative && `  The easy alternative is ${sessionPhrase(alternative)}.`,
    ...blockRows(session, null).map((row) => `  ${row.time.padEnd(11)} ${row.name}: ${row.detail}`),
    `  ${feelText(session)}`,
    `  Move: ${moveText(guidance, recommendation)}`,
    `  Keep: ${keepText(guidance, recommendation)}`,
    runsText(guidance),
    reminderText(guidance, recommendation),
    crossingText(guidance),
    startingPointText(session.plan),
  ];
}

export function morningText(history: History, date: DayNumber): string {
  const guidance = guidanceFor(history, date, DEFAULT_PREFERENCES);
  const { day, recommendation, doubt } = guidance;
  const factors = FACTORS.map((kind) => factorOf(kind, day));
  const paragraphs: Line[][] = [
    [
      `${fullDate(date)} (${isoDate(date)})`,
      verdictLine(day.verdict),
      reasonOf(day),
      heldText(day),
      doubt && doubtText(doubt),
    ],
    [...factors.map(({ chip, text }) => `  ${chip.padEnd(11)} ${text}`), roomText(guidance)],
    recommendation
      ? sessionLines(guidance, recommendation)
      : ['No session without a verdict: go by feel.'],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
