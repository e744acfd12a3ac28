import { MIN_EXPOSURES } from '../findings';
import type { Sliced } from '../slices';
import { memoised } from './memoised';
import type { Sitting } from './occasions';
import type { Suspect } from './suspects';

/** Of the sittings with either of two suspects, this share must have both. */
const LEAST_SHARED = 0.8;

/** For each suspect, the others that were eaten apart from it too seldom to tell which of them matters. */
export function* findCompanions(suspects: readonly Suspect[]): Sliced<Map<Suspect, Suspect[]>> {
  const suspectsAt = memoised((_sitting: Sitting): Suspect[] => []);
  for (const suspect of suspects) {
    for (const sitting of suspect.eatenAt) suspectsAt(sitting).push(suspect);
    yield;
  }

  const companions = new Map<Suspect, Suspect[]>();
  for (const suspect of suspects) {
    const shared = new Map<Suspect, number>();
    for (const sitting of suspect.eatenAt) {
      for (const other of suspectsAt(sitting)) shared.set(other, (shared.get(other) ?? 0) + 1);
    }
    const inseparable = [...shared].filter(([other, together]) => {
      const apart = suspect.eatenAt.size + other.eatenAt.size - 2 * together;
      return other !== suspect && apart < MIN_EXPOSURES && together / (together + apart) >= LEAST_SHARED;
    });
    companions.set(
      suspect,
      inseparable.map(([other]) => other),
    );
    yield;
  }
  return companions;
}
