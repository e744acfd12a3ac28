import { leadFindings, otherLinks } from '../insights/patternTiers';
import type { Pattern } from '../patterns/findings';

/** As many as fit on the first page. */
const MOST_PATTERNS = 5;
/** One step of one symptom's slider. */
const LEAST_DIFFERENCE = 1;

const scoresWorse = ({ meanAfter, evidence }: Pattern): boolean =>
  (meanAfter ?? 0) - (evidence.otherMeals.meanAfter ?? Infinity) >= LEAST_DIFFERENCE;

/** What stands out, then the groups that it belongs to, then the possible links that score worse than other meals. */
export function topPatternsOf(patterns: readonly Pattern[]): Pattern[] {
  const findings = leadFindings(patterns);
  return [
    ...findings.map(({ lead }) => lead),
    ...findings.flatMap(({ followers }) => followers.filter(({ kind }) => kind === 'group')),
    ...otherLinks(patterns).filter(scoresWorse),
  ].slice(0, MOST_PATTERNS);
}
