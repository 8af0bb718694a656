import { moveText } from '@/wording/days-ahead-text';
import { whyText } from '@/wording/reason-text';
import { diary, guide, type Entry } from '../support/diary';

describe('Move', () => {
  /** Today is a Wednesday. Days without an entry have no reading, so they move nothing. */
  const week = (entries: Record<number, Entry>, choices = {}) =>
    guide(
      diary(-16, (offset) => entries[offset] ?? (offset > -10 && { hrv: null })),
      choices,
    );
  const [READY, EASY] = [{ hrv: 70 }, { hrv: 50 }];
  const fromOf = (entries: any, choices = {}) => {
    const why = whyText(week({ ...entries, 0: READY }, choices));
    return /^Moved from (?:last )?(\w+)/.exec(why)?.[1] ?? null;
  };

  test('a moved session comes back on the next Ready day, once', () => {
    expect(fromOf({ [-1]: EASY })).toBe('yesterday');
    expect(fromOf({ [-3]: EASY, [-2]: EASY, [-1]: EASY })).toBe('Sunday');
    expect(fromOf({ [-3]: EASY, [-2]: READY })).toBeNull();
  });

  test('swapping moves it too, and it lapses after 6 days', () => {
    expect(fromOf({ [-2]: READY }, { [-2]: { feeling: 'tired' } })).toBe('Monday');
    expect([fromOf({ [-6]: EASY }), fromOf({ [-7]: EASY })]).toEqual(['Thursday', null]);
  });

  test('hard running settles it, and a long run does not', () => {
    expect(
      fromOf({ [-4]: EASY, [-3]: { ...EASY, run: 30, reserve: 0.85 }, [-2]: EASY }),
    ).toBeNull();
    expect(fromOf({ [-4]: EASY, [-3]: { ...EASY, run: 100 } })).toBe('Saturday');
  });

  test('intervals run on a cautioned day, without a tap, caution the next day and move nothing', () => {
    const guidance = week({
      [-2]: EASY,
      [-1]: { hrv: 65, sleep: 290, run: 43, reserve: 0.73 },
      0: READY,
    });
    expect(guidance).toMatchObject({
      recommendation: { reason: { caution: { kind: 'hard-yesterday' } }, movedFrom: null },
      move: { kind: 'nothing' },
    });
  });

  test('the Move line names the session and the first day with room for it', () => {
    const quality = { hrv: null, run: 40, reserve: 0.85 };
    expect(moveText(week({ 0: EASY }))).toBe(
      'The 6 × 1 min intervals, to tomorrow if you are Ready.',
    );
    // Tomorrow follows a hard day, and Friday would be this runner's third in a row.
    expect(moveText(week({ 0: { ...EASY, run: 100 } }))).toContain('to Saturday');
    expect(moveText(week({ 0: EASY, [-3]: quality, [-1]: quality }))).toBe(
      'Nothing. Quality fits again from next Monday.',
    );
  });

  test('it names no day for quality without a verdict, or when run down', () => {
    expect(moveText(week({ 0: { hrv: null } }))).toBe('Nothing.');
    expect(moveText(week({ [-1]: { hrv: null, run: 100 }, 0: { hrv: 70, sleep: 280 } }))).toBe(
      'Nothing.',
    );
  });

  test('after three Rest days it names the first day that they no longer caution', () => {
    const REST = { sleep: 400, rhr: 70, hrv: 45 };
    const samples = (today: number) =>
      diary(-30, (offset) => ({
        run: offset <= today - 3 ? 45 : 0,
        reserve: 0.6,
        ...(offset > today ? READY : offset > today - 3 && REST),
      }));
    expect(moveText(guide(samples(0)))).toContain('to Saturday if you are Ready');
    const leads = [-1, -2, -3].map(
      (today) => guide(samples(today)).recommendation.session.outline.kind,
    );
    expect(leads).toEqual(['easy', 'easy', 'quality']);
  });
});
