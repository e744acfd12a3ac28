import { useSyncExternalStore } from 'react';
import { dayOf, type Day } from '../domain/diary/days';
import type { Moment } from '../domain/diary/entries';
import { momentNow, watchClock } from '../stores/clock';

/** A number that follows from the present time. The component renders again only when that number changes. */
export function useClock(reading: (now: Moment) => number): number {
  return useSyncExternalStore(watchClock, () => reading(momentNow()));
}

/** Follows midnight, a return from the background and a change of time zone. */
export function useCurrentDay(): Day {
  return useClock(dayOf);
}
