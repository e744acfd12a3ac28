import { dayOf, type Day } from '../../domain/diary/days';
import { useClock } from './useClock';

/** Follows midnight, a return from the background and a change of time zone. */
export function useToday(): Day {
  return useClock(dayOf);
}
