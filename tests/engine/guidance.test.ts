import { dayLoad } from '@/engine/readings/workouts';
import { outlineKey } from '@/engine/session/outline';
import { blockBpm, specifiedSession } from '@/engine/session/session';
import { keepText, moveText } from '@/wording/days-ahead-text';
import { whyText } from '@/wording/reason-text';
import { recordedText } from '@/wording/recommendation-text';
import { feelText, sessionTitle } from '@/wording/session-text';
import { diary, guide, type Entry } from '../support/diary';

/** On a baseline of 50 ± 5 ms, each 0.2 ms is a point. */
const scoring = (score: number, more: Entry = {}) =>
  diary(-7, { 0: { hrv: 40 + score / 5, ...more } });
/** The same score, but one that a co-signal had a part in. */
const resting = (score: number) => scoring(score + 10, { sleep: 470 });
const planOf = (samples: any, choice = {}) =>
  outlineKey(guide(samples, { 0: choice }).recommendation.session.outline);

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
    const sessions = ['intervals', 'tempo'].map((qualityPref) =>
      specifiedSession(guide(samples, {}, { qualityPref }))!,
    );
    expect(sessions.flatMap((session) => [sessionTitle(session), session.durationMin])).toEqual(
      expected,
    );
  });

  test('an easy run takes the chosen zone, and a walk zone 1', () => {
    const blocksOf = (samples: any) =>
      guide(samples, {}, { easyZone: 3 }).recommendation.session.blocks.map(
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
      blockBpm(
        { type: 'zone', minutes: 1, hrZone, hrZoneMax },
        { resting: 50, max: 190, basis: 'age' },
      );
    expect([bpm(1), bpm(2), bpm(3, 4), bpm(4, 5)]).toEqual([
      [null, 134],
      [134, 148],
      [148, 176],
      [162, null],
    ]);
  });
});

describe('the check-in', () => {
  test('tired is one step down, unwell or injured a day off, and good a short run on Rest', () => {
    const days = [scoring(80), scoring(60), resting(20), resting(5)];
    const plans = (feeling: string) => days.map((samples) => planOf(samples, { feeling }));
    expect(plans('good')).toEqual(['quality-intervals', 'easy-45', 'easy-30', 'easy-30']);
    expect(plans('injured')).toEqual(['off', 'off', 'off', 'off']);
    expect(plans('tired')).toEqual(['easy-30', 'walk-30', 'off', 'off']);
    expect(plans('unwell')).toEqual(['off', 'off', 'off', 'off']);
  });

  test('leaves the verdict, and says what changed', () => {
    const unwell = guide(scoring(80), { 0: { feeling: 'unwell' } });
    const tired = guide(scoring(80), { 0: { feeling: 'tired' } });
    expect(unwell.day.verdict).toEqual({ tier: 'ready', score: 80 });
    expect(whyText(unwell)).toContain('clinician for fever, chest pain or breathlessness');
    expect(sessionTitle(tired.recommendation.instead!)).toBe('6 × 1 min intervals');
  });

  test.each([
    [80, { kind: 'easy', minutes: 60 }, 'easy-30'],
    [80, { kind: 'easy', minutes: 20 }, 'easy-20'],
    [80, { kind: 'walk', minutes: 20 }, 'walk-20'],
    [60, { kind: 'easy', minutes: 20 }, 'walk-20'],
  ])('tired at a score of %i, after choosing %j, is %s', (score, adjusted, expected) =>
    expect(planOf(scoring(score), { adjusted, feeling: 'tired' })).toBe(expected),
  );

  test('Unwell lasts until a later answer clears it', () => {
    const after = (said: any) => guide(scoring(80), said).recommendation;
    expect(after({ [-5]: { feeling: 'unwell' } }).reason.kind).toBe('unwell');
    expect(after({ [-5]: { feeling: 'unwell' }, [-1]: { feeling: 'tired' } })).toMatchObject({
      session: { durationMin: 30 },
      reason: { comeback: { cause: 'illness', day: 2, days: 4 } },
    });
  });
});

describe('without a week of the runner’s own', () => {
  /** Three runs a week, on Monday, Wednesday and Saturday. */
  const running = (run: number, today: Entry) =>
    diary(-45, (offset) =>
      offset === 0
        ? today
        : { hrv: 50, run: [0, -2, -4].includes(offset % 7) ? run : 0, reserve: 0.62 },
    );

  test('a caution leads with the easy run, and quality is one tap away', () => {
    const samples = diary(-7, { 0: { hrv: 60 }, [-1]: { run: 100 } });
    const { session, instead } = guide(samples).recommendation;
    expect(session.outline).toEqual({ kind: 'easy', minutes: 30 });
    expect(planOf(samples, { adjusted: instead!.outline })).toBe('quality-intervals');
  });

  test('no run is over 1.2 times the longest recent one, and quality waits for longer runs', () => {
    const guidance = guide(running(25, { hrv: 52 }));
    expect([
      outlineKey(guidance.recommendation.session.outline),
      whyText(guidance),
      moveText(guidance),
      keepText(guidance),
    ]).toEqual([
      'easy-30',
      'Your longest recent run is 25 min, so build up gradually.',
      'The 6 × 1 min intervals, until you are running 35 min.',
      'Your easy runs, about 25 min each.',
    ]);
  });

  test.each([
    [55, 'easy-30'],
    [58, 'easy-15'],
    [59, 'walk-20'],
  ])('after six days of %i min against a usual 40, the range leaves %s', (run, expected) => {
    expect(
      planOf(
        diary(-45, (offset) => ({
          hrv: 50,
          run: offset === 0 ? 0 : offset >= -6 ? run : 40,
          ...(offset === 0 && { hrv: 50.5 }),
        })),
      ),
    ).toBe(expected);
  });

  test.each([
    [35, 'easy-35'],
    [70, 'easy-45'],
  ])('without a verdict, a usual %i min gives %s by feel', (run, expected) =>
    expect(planOf(running(run, { hrv: null }))).toBe(expected),
  );

  test('Keep says when the usual long run fits today, and has none in a spike', () => {
    const runner = (scale: number) =>
      diary(-60, (offset) => ({
        hrv: 50,
        run:
          ({ 0: offset && 110, [-3]: 50, [-1]: 50 }[offset % 7] ?? 0) * (offset >= -7 ? scale : 1),
        reserve: 0.6,
      }));
    expect([keepText(guide(runner(1))), keepText(guide(runner(1.5)))]).toEqual([
      'Your long run, about 1 h 50. It fits today.',
      'Your easy runs, about 50 min each.',
    ]);
  });

  test('a recorded walk is acknowledged, and counted once', () => {
    const samples = diary(-45, (offset) =>
      offset === 0 ? { hrv: 49.5, sleep: 400, run: 30, activity: 'walk' } : { hrv: 50, run: 40 },
    );
    const guidance = guide(samples);
    expect([recordedText(guidance), guidance.load.tomorrow?.load]).toEqual([
      'A 30 min walk is recorded today.',
      375,
    ]);
  });

  test('a zone 4 run is not called easy, and is priced as hard', () => {
    const inZone = (easyZone: number) => guide(running(60, { hrv: 50 }), {}, { easyZone });
    const { session } = inZone(4).recommendation;
    expect([sessionTitle(session), feelText(session)]).toEqual([
      'Zone 4 run',
      expect.stringContaining('hard running, not easy'),
    ]);
    const perMinute = ({ load, recommendation, past }: any) =>
      (load.tomorrow.load -
        past.slice(0, 6).reduce((sum: number, day: any) => sum + dayLoad(day), 0)) /
      recommendation.session.durationMin;
    expect(perMinute(inZone(4))).toBeGreaterThan(1.4 * perMinute(inZone(2)));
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
    [15, null],
    [12, null],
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
