/** One morning as lines of text, for the command line. */
import type { Guidance } from '@/engine/guidance';
import { isoDate } from '@/engine/support/calendar';
import { FACTORS } from '@/engine/verdict/verdict';
import { cautionText } from '@/wording/caution-text';
import { keepText, moveText } from '@/wording/days-ahead-text';
import { factorOf } from '@/wording/factor-text';
import { fullDate } from '@/wording/format';
import { loadStatus, roomText } from '@/wording/load-text';
import { missingText } from '@/wording/missing-text';
import { whyText } from '@/wording/reason-text';
import {
  comebackLine,
  ifGoodText,
  insteadText,
  otherCautions,
  recordedText,
} from '@/wording/recommendation-text';
import { blockLabels, feelText, sessionTags, sessionTitle } from '@/wording/session-text';
import { headlineOf, noteOf, verdictLine } from '@/wording/verdict-text';

type Line = string | null;

function sessionLines(guidance: Guidance): Line[] {
  const { session } = guidance.recommendation;
  const instead = insteadText(guidance);
  const lines = [
    whyText(guidance),
    instead && `${instead}.`,
    ifGoodText(guidance),
    comebackLine(guidance),
    ...otherCautions(guidance).map(
      (caution) => `Caution: ${cautionText(caution, guidance).short}.`,
    ),
    blockLabels(session, guidance.day.heartRange)
      .map((label) => label.join(', '))
      .join(' | '),
    feelText(session),
    `${loadStatus(guidance)}.`,
    roomText(guidance),
    `Move: ${moveText(guidance)}`,
    `Keep: ${keepText(guidance)}`,
    recordedText(guidance),
  ];
  return [
    `Suggested, as a starting point: ${sessionTitle(session)} (${sessionTags(session).join(', ')})`,
    ...lines.map((line) => line && `  ${line}`),
  ];
}

export function morningText(guidance: Guidance): string {
  const { day, missing } = guidance;
  const { label, reason } = headlineOf(guidance);
  const cause = missing && missingText(missing);
  const paragraphs: Line[][] = [
    [
      `${fullDate(day.date)} (${isoDate(day.date)})`,
      cause ? label : verdictLine(day.verdict),
      reason,
      cause ? `${cause.title}. ${cause.text}` : (noteOf(guidance, 'UTC')?.text ?? null),
    ],
    FACTORS.map((kind) => factorOf(kind, day)).map(
      ({ chip, text }) => `  ${chip.padEnd(11)} ${text}`,
    ),
    sessionLines(guidance),
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
