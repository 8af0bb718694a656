/** Five lives that no fixed week holds. Each runner taps Good when they have nothing else to say. */
import { daysFrom } from '@/engine/support/calendar';
import { FIRST_DATE, follow, USUAL_WEEKS, type Life } from './following-runner';

export const RACE_DAY = 27;

const marathoner = (life: Partial<Life>) => (seed: number) =>
  follow('marathoner', { seed, days: 84, acceptsWeek: true, feeling: () => 'good', ...life });

const ROTA = USUAL_WEEKS['eight-day rota'];

export const LIVES = {
  'an injury': marathoner({
    days: 112,
    feeling: (day) => (day >= 8 && day < 29 ? 'injured' : 'good'),
  }),
  'a holiday with one jog': marathoner({
    days: 91,
    event: (day) => day >= 7 && day < 22 && { run: day === 14 ? 20 : 0, reserve: 0.62 },
  }),
  'a winter off': marathoner({ days: 210, event: (day) => day >= 7 && day < 98 && { run: 0 } }),
  'a marathon': marathoner({
    told: { races: [{ date: FIRST_DATE + RACE_DAY, distance: 'marathon' }] },
    event: (day) => day === RACE_DAY && { hrv: 41, sleep: 350, run: 215, reserve: 0.82 },
  }),
  'an eight-day rota': (seed: number) =>
    follow('eight-day rota', {
      seed,
      days: 56,
      acceptsWeek: false,
      feeling: () => 'good',
      told: {
        plans: Object.fromEntries(daysFrom(0, 70).map((day) => [FIRST_DATE + day, ROTA[day % 8]])),
      },
    }),
};
