import { checkIn, planKey } from '@/engine/session/outline';
import { blockBpm } from '@/engine/session/session';
import { changeNote, harderText, movedTag, moveText } from '@/wording/recommendation-text';
import { sessionTitle } from '@/wording/session-text';
import { diary, guide, TODAY, type Entry } from '../support/diary';

/** On a baseline of 50 ± 5 ms, each 0.2 ms is a point. */
const scoring = (score: number, more: Entry = {}) =>
  diary(-7, { 0: { hrv: 40 + score / 5, ...more } });
/** The same score, but one that a co-signal had a part in. */
const resting = (score: number) => scoring(score + 10, { sleep: 470 });
const planOf = (samples: any, choice = {}) =>
  planKey(guide(samples, { 0: choice }).recommendation!.session.plan);
const optionsOf = (samples: any, choice = {}) =>
  guide(samples, { 0: choice })
    .recommendation!.options.map(({ plan }) => planKey(plan))
    .join(' ');

describe('the session', () => {
  test.each([
    [scoring(67), 'quality-intervals'],
    [scoring(50), 'easy-45'],
    [scoring(49), 'easy-30'],
    [resting(25), 'walk-30'],
    [resting(24), 'walk-20'],
    [resting(15), 'walk-20'],
    [resting(14), 'off'],
  ])('follows the score, case %#', (samples, plan) => expect(planOf(samples)).toBe(plan));

  test.each([
    [119, '6 × 1 min intervals', 36, '2 × 6 min tempo', 39],
    [120, '4 × 3 min intervals', 43, '20 min tempo', 45],
    [239, '4 × 3 min intervals', 43, '20 min tempo', 45],
    [240, '5 × 3 min intervals', 48, '3 × 8 min tempo', 53],
    [360, '5 × 4 min intervals', 53, '3 × 10 min tempo', 59],
  ])('at %i min a week is %s (%i min) or %s (%i min)', (weekly, ...expected) => {
    const samples = diary(-35, (offset) =>
      offset === 0 ? { hrv: 70 } : offset % 7 === 0 && { run: weekly },
    );
    const sessions = ['intervals', 'tempo'].map(
      (qualityPref) => guide(samples, {}, { qualityPref }).recommendation!.session,
    );
    expect(sessions.flatMap((session) => [sessionTitle(session), session.durationMin])).toEqual(
      expected,
    );
  });

  test('an easy run takes the chosen zone, and a walk zone 1', () => {
    const blocksOf = (samples: any) =>
      guide(samples, {}, { easyZone: 3 }).recommendation!.session.blocks.map(
        ({ minutes, hrZone }) => [minutes, hrZone],
      );
    expect(blocksOf(scoring(50))).toEqual([
      [10, null],
      [30, 3],
      [5, null],
    ]);
    expect(blocksOf(resting(25))).toEqual([
      [5, null],
      [20, 1],
      [5, null],
    ]);
  });

  test('zones are shares of heart-rate reserve, open at both ends', () => {
    const bpm = (hrZone: number, hrZoneMax?: number) =>
      blockBpm({ type: 'zone', minutes: 1, hrZone, hrZoneMax }, { resting: 50, max: 190 });
    expect([bpm(1), bpm(2), bpm(3, 4), bpm(4, 5)]).toEqual([
      [null, 134],
      [134, 148],
      [148, 176],
      [162, null],
    ]);
  });
});

describe('the check-in', () => {
  test('tired is one step down, unwell a day off, and good no change', () => {
    const days = [scoring(80), scoring(60), resting(20), resting(5)];
    const plans = (feeling: string) => days.map((samples) => planOf(samples, { feeling }));
    expect(plans('good')).toEqual(days.map((samples) => planOf(samples)));
    expect(plans('tired')).toEqual(['easy-30', 'walk-30', 'off', 'off']);
    expect(plans('unwell')).toEqual(['off', 'off', 'off', 'off']);
  });

  test('leaves the verdict, and says what changed', () => {
    const unwell = guide(scoring(80), { 0: { feeling: 'unwell' } });
    const tired = guide(scoring(80), { 0: { feeling: 'tired' } });
    expect(unwell.day.verdict).toEqual({ tier: 'ready', score: 80 });
    expect(changeNote(unwell, unwell.recommendation!)).toContain(
      'clinician for fever, chest pain or breathlessness',
    );
    expect(changeNote(tired, tired.recommendation!)).toContain(
      'one step down from 6 × 1 min intervals',
    );
  });

  test('feeling worse drops an earlier adjustment, unless that was easier still', () => {
    const planAfter = (plan: any, feeling: any) =>
      checkIn(guide(scoring(80), { 0: { plan } }).day, feeling).plan;
    const [hour, walk] = [
      { kind: 'easy', minutes: 60 },
      { kind: 'walk', minutes: 20 },
    ];
    expect([planAfter(hour, 'tired'), planAfter(hour, 'good'), planAfter(walk, 'tired')]).toEqual([
      null,
      hour,
      walk,
    ]);
  });
});

describe('Adjust', () => {
  const EASIER = 'easy-20 easy-30 easy-45 easy-60 walk-20 walk-30 off';

  test('offers everything easier and one step harder, but nothing when unwell', () => {
    expect(optionsOf(scoring(80))).toBe(`quality-intervals quality-tempo ${EASIER}`);
    expect(optionsOf(scoring(50))).toBe(`quality-intervals quality-tempo ${EASIER}`);
    expect(optionsOf(resting(20))).toBe('easy-20 easy-30 walk-20 walk-30 off');
    expect(optionsOf(resting(5))).toBe('walk-20 walk-30 off');
    expect(optionsOf(scoring(80), { feeling: 'unwell' })).toBe('off');
  });

  test('a choice that a revised verdict no longer allows gives way to the suggestion', () => {
    const plan = { kind: 'quality', style: 'tempo' };
    expect([planOf(scoring(50), { plan }), planOf(resting(20), { plan })]).toEqual([
      'quality-tempo',
      'walk-20',
    ]);
  });

  test('the harder step says what the body’s signals say', () => {
    const guidance = guide(diary(-7, { 0: { hrv: 49, sleep: 470 }, [-1]: { run: 100 } }));
    const [harder, same] = [guidance.recommendation!.options[0], guidance.recommendation!.session];
    expect(harderText(guidance, guidance.recommendation!, harder)).toMatch(
      /HRV is 2% below .* sleep was short\. You ran 1 h 40 yesterday\./,
    );
    expect(harderText(guidance, guidance.recommendation!, same)).toBeNull();
  });
});

describe('how sure', () => {
  const doubtOf = (samples: any) => guide(samples).doubt;

  test('says nothing when the evidence is solid', () => expect(doubtOf(scoring(50))).toBeNull());

  test('a single sample, or no recorded sleep', () => {
    const single = scoring(50);
    single.hrv.pop();
    expect(doubtOf(single)).toEqual({ kind: 'single-sample' });
    expect(doubtOf(scoring(50, { sleep: null }))).toEqual({ kind: 'no-sleep', inBed: false });
  });

  test.each([
    [-14, null],
    [-15, { kind: 'spread-baseline', days: 15 }],
  ])('a baseline that starts on day %i', (first, expected) => {
    expect(
      doubtOf(diary(first, (offset) => ({ hrv: offset > first && offset < -6 ? null : 50 }))),
    ).toEqual(expected);
  });

  test.each([
    [63, null],
    [64, { points: 3, other: 'ready' }],
    [67, { points: 1, other: 'easy' }],
    [69, { points: 3, other: 'easy' }],
    [70, null],
    [34, null],
    [15, { points: 3, other: 'rest' }],
  ])('a score of %i from HRV alone', (score, edge) => {
    expect(doubtOf(scoring(score))).toEqual(edge && { kind: 'near-edge', ...edge });
  });

  test('a tier tipped by sleep under 15 minutes short', () => {
    expect(doubtOf(scoring(72, { sleep: 466 }))).toEqual({
      kind: 'tipped-by-sleep',
      shortMin: 14,
      otherwise: 'ready',
    });
    expect(doubtOf(scoring(72, { sleep: 465 }))).toBeNull();
    expect(doubtOf(scoring(55, { sleep: 466 }))).toBeNull();
  });
});

describe('Move and Keep', () => {
  /** Today is a Wednesday. Days without an entry have no reading, so they move nothing. */
  const week = (entries: Record<number, Entry>, choices = {}) =>
    guide(
      diary(-16, (offset) => entries[offset] ?? (offset > -10 && { hrv: null })),
      choices,
    );
  const [READY, EASY] = [{ hrv: 70 }, { hrv: 50 }];
  const tagOf = (entries: any, choices = {}) =>
    movedTag(week({ ...entries, 0: READY }, choices).recommendation!);

  test('a moved session comes back on the next Ready day, once', () => {
    expect(tagOf({ [-1]: EASY })).toBe('Moved from Tuesday');
    expect(tagOf({ [-3]: EASY, [-2]: EASY, [-1]: EASY })).toBe('Moved from Sunday');
    expect(tagOf({ [-3]: EASY, [-2]: READY })).toBeNull();
  });

  test('swapping moves it too, and it lapses after 6 days', () => {
    expect(tagOf({ [-2]: READY }, { [-2]: { feeling: 'tired' } })).toBe('Moved from Monday');
    expect([tagOf({ [-6]: EASY }), tagOf({ [-7]: EASY })]).toEqual(['Moved from Thursday', null]);
  });

  test('hard running settles it, and a long run does not', () => {
    expect(tagOf({ [-4]: EASY, [-3]: { ...EASY, run: 30, reserve: 0.85 }, [-2]: EASY })).toBeNull();
    expect(tagOf({ [-4]: EASY, [-3]: { ...EASY, run: 100 } })).toBe('Moved from Saturday');
  });

  test('the Move line names the session and the first day with room for it', () => {
    const lineOf = (entries: any) => {
      const guidance = week(entries);
      return [
        moveText(guidance, guidance.recommendation!),
        guidance.recommendation!.nextQuality - TODAY,
      ];
    };
    expect(lineOf({ 0: EASY })).toEqual([
      expect.stringMatching(/6 × 1 min intervals.*tomorrow/),
      1,
    ]);
    expect(lineOf({ 0: { ...EASY, run: 100 } })).toEqual([expect.stringContaining('Friday'), 2]);
    expect(
      lineOf({ 0: EASY, [-3]: { hrv: null, run: 100 }, [-1]: { hrv: null, run: 100 } }),
    ).toEqual([expect.stringContaining('Sunday'), 4]);
  });
});
