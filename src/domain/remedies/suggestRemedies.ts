import type { Language } from '../language';
import { foldText } from '../text/foldText';
import { KNOWN_REMEDIES, namesOfRemedy } from './medicineNames';
import type { Remedy } from './remedy';

const MOST_SUGGESTED = 6;

/** Names to tap for what is typed so far: the user's own remedies, then the known ones by name or brand. */
export function suggestRemedies(typed: string, own: readonly Remedy[], language: Language): string[] {
  const fits = (name: string): boolean => ` ${foldText(name)}`.includes(` ${foldText(typed)}`);
  const ownFitting = own.filter(({ name }) => fits(name));
  const others = KNOWN_REMEDIES.filter((remedy) => !ownFitting.some(({ known }) => known === remedy)).flatMap(
    (remedy) => [remedy.name[language], ...namesOfRemedy(remedy)].find(fits) ?? [],
  );
  return [...ownFitting.map(({ name }) => name), ...others].slice(0, MOST_SUGGESTED);
}
