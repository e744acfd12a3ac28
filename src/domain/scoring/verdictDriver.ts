import { TRACE_WEIGHT } from '../foods/catalogue';
import { CAUTION_FROM, UNSUITABLE_FROM, type Assessment, type TriggerMatch } from './assessment';

/** The one thing to say about a verdict, and the matches to name in saying it. */
export interface VerdictDriver {
  kind:
    | 'noList'
    | 'noTriggers'
    | 'noTriggersRecognised'
    | 'traces'
    | 'small'
    | 'tolerated'
    | 'light'
    | 'byThemselves'
    | 'addsUp'
    | 'toleratedAddsUp';
  matches: readonly TriggerMatch[];
}

const thousandths = (score: number): number => Math.round(score * 1000);

const sumOf = (matches: readonly TriggerMatch[]): number =>
  matches.reduce((sum, { contribution }) => sum + thousandths(contribution), 0);

const isTolerated = ({ level }: TriggerMatch): boolean => level === 'tolerates';
const isSmall = ({ amount }: TriggerMatch): boolean => amount === 'small';

export const thresholdOf = (verdict: 'caution' | 'unsuitable'): number =>
  verdict === 'caution' ? CAUTION_FROM : UNSUITABLE_FROM;

/** The fewest leading matches that reach the threshold together, or null when all of them don't. */
export function fewestReaching(matches: readonly TriggerMatch[], threshold: number): TriggerMatch[] | null {
  let sum = 0;
  const last = matches.findIndex(
    ({ contribution }) => (sum += thousandths(contribution)) >= thousandths(threshold),
  );
  return last < 0 ? null : matches.slice(0, last + 1);
}

function driverOfGreen(matches: readonly TriggerMatch[]): VerdictDriver {
  const substantial = matches.filter(({ weight }) => weight > TRACE_WEIGHT);
  if (substantial.length > 0)
    return { kind: substantial.every(isTolerated) ? 'tolerated' : 'light', matches: substantial };
  const small = matches.filter(isSmall);
  return small.length > 0 ? { kind: 'small', matches: small } : { kind: 'traces', matches };
}

export function verdictDriverOf({ verdict, matches, unmatchedTokens }: Assessment): VerdictDriver {
  if (verdict === 'unknown') return { kind: 'noList', matches: [] };
  if (matches.length === 0)
    return { kind: unmatchedTokens.length > 0 ? 'noTriggersRecognised' : 'noTriggers', matches };
  if (verdict === 'suitable') return driverOfGreen(matches);

  const threshold = thresholdOf(verdict);
  const reachingAlone = matches.filter((match) => fewestReaching([match], threshold));
  if (reachingAlone.length > 0) return { kind: 'byThemselves', matches: reachingAlone };

  const enough = fewestReaching(
    matches.filter((match) => !isTolerated(match)),
    threshold,
  );
  if (enough) return { kind: 'addsUp', matches: enough };

  const tolerated = matches.filter((match) => isTolerated(match) && match.weight > TRACE_WEIGHT);
  if (tolerated.length > 1 && tolerated[0] === matches[0] && sumOf(tolerated) >= sumOf(matches) / 2)
    return { kind: 'toleratedAddsUp', matches: tolerated };
  return { kind: 'addsUp', matches: fewestReaching(matches, threshold) ?? matches };
}
