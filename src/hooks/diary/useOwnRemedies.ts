import { useQuery } from '@tanstack/react-query';
import { readLatestMeals } from '../../actions/diary/dayContext';
import { read } from '../../db/connection';
import { selectNotesSince } from '../../db/entries';
import { remediesTaken, type TakenRemedy } from '../../domain/remedies/remediesTaken';
import { useCurrentDay } from '../useClock';

const OFFERED_FOR_DAYS = 30;

/** The named remedies that the user took lately, the most taken first. Undefined until they are read. */
export function useOwnRemedies(): TakenRemedy[] | undefined {
  const since = useCurrentDay() - OFFERED_FOR_DAYS;
  const { data, isError } = useQuery({
    queryKey: ['diary', 'ownRemedies'],
    queryFn: async () => {
      const [notes, meals] = await Promise.all([
        read((db) => selectNotesSince(db, since)),
        readLatestMeals(),
      ]);
      const taken = remediesTaken([...notes, ...meals.flatMap(({ foods }) => foods)]);
      return taken.filter(({ name, days }) => name !== '' && days.at(-1)! >= since);
    },
    // An outdated list would reorder under the user's finger.
    gcTime: 0,
  });
  return isError ? [] : data;
}
