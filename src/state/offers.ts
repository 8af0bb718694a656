/**
 * What the runner has seen of the card. A day's offers wait in `published`, where they bear on no
 * guidance. One of them enters the log, for good, once a run is recorded or the day is over.
 */
import { dayOf, type Verdict } from '@/engine/day';
import { entryOf, type LogEntry, type Offer } from '@/engine/log';
import { isRun } from '@/engine/readings/workouts';
import type { DayNumber, Instant } from '@/engine/support/calendar';
import { groupBy, sameData, withDated } from '@/engine/support/collections';
import type { Published, SeenOffer } from '@/storage/source-records';
import type { AppState } from './app-state';
import type { Changes } from './writer';

export function offerDates({ seen, morning }: Published): DayNumber[] {
  return (morning?.offer ? [morning, ...seen] : seen).map(({ date }) => date);
}

/** Oldest first. iOS delivers a held notification without the app, so its time says that it was seen. */
function seenOffers({ published: { seen, morning }, now }: AppState): SeenOffer[] {
  if (!morning?.offer || morning.at > now) return seen;
  return [{ ...morning, offer: morning.offer }, ...seen].sort((a, b) => a.at - b.at);
}

/** Newest first. */
function seenOn(state: AppState, date: DayNumber): Offer[] {
  return seenOffers(state)
    .filter((each) => each.date === date)
    .map(({ offer }) => offer)
    .reverse();
}

/** Newest first. */
export function verdictsSeenOn(state: AppState, date: DayNumber): Verdict[] {
  return seenOn(state, date)
    .map(({ verdict }) => verdict)
    .filter(({ score }) => score !== null);
}

/** The last one seen by then, or else the first one after. */
function offerAt(moment: Instant, offers: readonly SeenOffer[]): Offer {
  return offers.reduce((standing, next) => (next.at <= moment ? next : standing)).offer;
}

/** The entries whose offer has become fixed since the log was last saved. */
export function newlyFixedEntries(state: AppState): LogEntry[] {
  const { history, log, today } = state;
  return Array.from(groupBy(seenOffers(state), ({ date }) => date)).flatMap(([date, offers]) => {
    const entry = entryOf(log, date);
    // A run and not any workout, or a long run dropped after an early walk would never move.
    // By its end and not its arrival, since a check-in can come before the watch has synced.
    const ends = dayOf(history, date)
      .workouts.filter(isRun)
      .map(({ end }) => end);
    if (entry.offered || (date >= today && ends.length === 0)) return [];
    return [{ ...entry, offered: offerAt(Math.min(...ends), offers) }];
  });
}

/** The day's entry, if the earlier verdict that it should tell of has changed. */
function revisedEntries(state: AppState, date: DayNumber, { tier, score }: Verdict): LogEntry[] {
  const entry = entryOf(state.log, date);
  const told = entry.revised?.from;
  const earlier = score === null ? [] : [...verdictsSeenOn(state, date), told];
  const from = earlier.find((each) => each?.score !== score || each.tier !== tier);
  if (sameData(from, told)) return [];
  return [{ ...entry, revised: from ? { at: state.now, from } : null }];
}

function withSeen(state: AppState, date: DayNumber, offer: Offer): AppState {
  const { published, now } = state;
  if (sameData(offer, seenOn(state, date)[0])) return state;
  const seen = [...published.seen, { date, at: now, offer }];
  return { ...state, published: { ...published, seen } };
}

/** What to save now that the day's card has this offer. */
export function offerChanges(
  before: AppState,
  date: DayNumber,
  offer: Offer,
  isSeen: boolean,
): Changes {
  const state = isSeen ? withSeen(before, date, offer) : before;
  const fixed = newlyFixedEntries(state);
  const log = withDated(state.log, fixed);
  const seen = state.published.seen.filter((each) => each.date >= state.today);
  return {
    entries: [...fixed, ...revisedEntries({ ...state, log }, date, offer.verdict)],
    published: { ...state.published, seen },
  };
}
