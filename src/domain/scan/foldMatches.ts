import { TRACE_WEIGHT } from '../foods/catalogue';
import type { Assessment, TriggerMatch } from '../scoring/assessment';
import { verdictDriverOf } from '../scoring/verdictDriver';

const MINOR_KINDS = ['small', 'repeated', 'tolerated'] as const;

type MinorKind = (typeof MINOR_KINDS)[number];

export interface FoldedMatches {
  shown: readonly TriggerMatch[];
  /** None, or at least two: one row takes no more room than the line that would hide it. */
  folded: readonly TriggerMatch[];
  /** Why they are folded. */
  kinds: readonly MinorKind[];
}

function minorKindOf(match: TriggerMatch, matches: readonly TriggerMatch[]): MinorKind | null {
  const first = matches.find(({ foodId }) => foodId === match.foodId);
  if (match.amount === 'again' || match !== first) return 'repeated';
  if (match.weight <= TRACE_WEIGHT) return 'small';
  return match.level === 'tolerates' ? 'tolerated' : null;
}

/** Sets the minor matches apart. Tolerated foods stay in sight when they add up to a warning. */
export function foldMatches(assessment: Assessment): FoldedMatches {
  const { verdict, matches } = assessment;
  const warnedOf = verdict === 'suitable' ? [] : verdictDriverOf(assessment).matches;
  const kinds = matches.map((match) => {
    const kind = minorKindOf(match, matches);
    return kind === 'tolerated' && warnedOf.includes(match) ? null : kind;
  });
  const folded = matches.filter((_, at) => kinds[at]);
  if (folded.length < 2) return { shown: matches, folded: [], kinds: [] };
  return {
    shown: matches.filter((_, at) => !kinds[at]),
    folded,
    kinds: MINOR_KINDS.filter((kind) => kinds.includes(kind)),
  };
}
