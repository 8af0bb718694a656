/** A runner who wears several devices, or changes from one to another. Offsets count from TODAY. */
import { daysFrom } from '@/engine/support/calendar';
import { at, diary, measured, steadyHrv } from './diary';

export const app = (source: string) => ({ source, fromWatch: false });

/** Each measures in its own way, so that any mixing of their figures shows. */
const DEVICES = {
  Watch: { hour: 5, moreMs: 0, bpm: 50, writer: {} },
  Ring: { hour: 3, moreMs: 40, bpm: 44, writer: app('Ring') },
  Strap: { hour: 4, moreMs: -20, bpm: 60, writer: app('Strap') },
};

export type Worn = Partial<Record<keyof typeof DEVICES, (offset: number) => boolean>>;

export const always = () => true;
export const from = (first: number) => (offset: number) => offset >= first;
export const until = (last: number) => (offset: number) => offset <= last;

/** Sleep on every night from `first`, with HRV and a resting rate from each device worn in it. */
export function wearing(first: number, worn: Worn) {
  const samples = diary(first, () => ({ hrv: null, rhr: null }));
  for (const [name, isWorn] of Object.entries(worn)) {
    const { hour, moreMs, bpm, writer } = DEVICES[name as keyof Worn];
    for (const offset of daysFrom(first, 0).filter(isWorn)) {
      samples.hrv.push(measured(at(offset, hour), steadyHrv(offset) + moreMs, writer));
      samples.restingHr.push(measured(at(offset, 7), bpm, writer));
    }
  }
  return samples;
}
