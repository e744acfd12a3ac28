import { CAUTION_FROM, UNSUITABLE_FROM, type Assessment, type TriggerMatch } from './assessment';
import type { ToleranceLevels } from './tolerances';

/** The one thing to say about a verdict, and the matches to name in saying it. */
export interface VerdictDriver {
  kind:
    | 'noList'
    | 'noTriggers'
    | 'noTriggersRecognised'
    | 'light'
    | 'byThemselves'
    | 'addsUp'
    | 'toleratedAddsUp';
  matches: readonly TriggerMatch[];
}

const thousandths = (score: number): number => Math.round(score * 1000);

const sumOf = (matches: readonly TriggerMatch[]): number =>
  matches.reduce((sum, { contribution }) => sum + thousandths(contribution), 0);

/** The fewest leading matches that reach the threshold together, or null when all of them don't. */
function fewestReaching(matches: readonly TriggerMatch[], threshold: number): TriggerMatch[] | null {
  let sum = 0;
  const last = matches.findIndex(
    ({ contribution }) => (sum += thousandths(contribution)) >= thousandths(threshold),
  );
  return last < 0 ? null : matches.slice(0, last + 1);
}

export function verdictDriverOf(
  { verdict, matches, unmatchedTokens }: Assessment,
  levels: ToleranceLevels,
): VerdictDriver {
  if (verdict === 'unknown') return { kind: 'noList', matches: [] };
  if (matches.length === 0)
    return { kind: unmatchedTokens.length > 0 ? 'noTriggersRecognised' : 'noTriggers', matches };
  if (verdict === 'suitable') return { kind: 'light', matches };

  const threshold = verdict === 'caution' ? CAUTION_FROM : UNSUITABLE_FROM;
  const reachingAlone = matches.filter((match) => fewestReaching([match], threshold));
  if (reachingAlone.length > 0) return { kind: 'byThemselves', matches: reachingAlone };

  const isTolerated = (match: TriggerMatch): boolean => levels[match.group] === 'tolerates';
  const enough = fewestReaching(
    matches.filter((match) => !isTolerated(match)),
    threshold,
  );
  if (enough) return { kind: 'addsUp', matches: enough };

  const tolerated = matches.filter(isTolerated);
  if (tolerated.length > 1 && sumOf(tolerated) >= sumOf(matches) / 2)
    return { kind: 'toleratedAddsUp', matches: tolerated };
  return { kind: 'addsUp', matches: fewestReaching(matches, threshold) ?? matches };
}
