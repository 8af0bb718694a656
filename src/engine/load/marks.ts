/** Which effort each of the runner's marks belongs to, however Health has since cropped or joined it. */
import { EFFORT_MARKS, entryOf, type EffortMark, type Log, type LogEntry, type Mark } from '../log';
import type { DayNumber } from '../support/calendar';
import { overlapMinutes } from '../support/spans';

type Marked = Omit<Mark, 'mark'> & { date: DayNumber };

/** A crop or a join can carry an effort over midnight, away from the entry that holds its mark. */
const datesAround = (date: DayNumber): DayNumber[] => [date - 1, date, date + 1];

/** The effort of that activity that overlaps the mark most. */
function ownerOf<T extends Marked>(mark: Mark, efforts: readonly T[]): T | undefined {
  return efforts
    .filter((effort) => effort.activity === mark.activity && overlapMinutes(effort, mark) > 0)
    .sort((a, b) => overlapMinutes(b, mark) - overlapMinutes(a, mark) || a.start - b.start)[0];
}

/** Where marked efforts have joined, the hardest mark wins. */
export function markOn(effort: Marked, efforts: readonly Marked[], log: Log): EffortMark | null {
  let hardest = -1;
  for (const date of datesAround(effort.date))
    for (const mark of log.get(date)?.marks ?? [])
      if (ownerOf(mark, efforts) === effort)
        hardest = Math.max(hardest, EFFORT_MARKS.indexOf(mark.mark));
  return EFFORT_MARKS[hardest] ?? null;
}

/** The entries that give the effort this mark and no other. Null takes its mark back. */
export function withMark(
  log: Log,
  efforts: readonly Marked[],
  { date, activity, start, end }: Marked,
  mark: EffortMark | null,
): LogEntry[] {
  const added: Mark = { start, end, activity, mark: mark ?? 'easy' };
  const owner = ownerOf(added, efforts);
  return datesAround(date)
    .filter((each) => each === date || log.has(each))
    .map((each) => {
      const entry = entryOf(log, each);
      const others = entry.marks.filter((other) => ownerOf(other, efforts) !== owner);
      return { ...entry, marks: mark && each === date ? [...others, added] : others };
    });
}
