import { z } from 'zod';
import { FODMAP_GROUPS } from '../src/domain/fodmapGroups';
import { readLabel } from '../src/domain/labels/readLabel';
import { assess } from '../src/domain/scoring/assess';
import { levelsOf, TOLERANCE_LEVELS } from '../src/domain/scoring/tolerances';
import { answerRows } from './answerRows';

const rowSchema = z.object({
  id: z.union([z.string(), z.number()]).optional(),
  text: z.string(),
  tolerances: z.partialRecord(z.enum(FODMAP_GROUPS), z.enum(TOLERANCE_LEVELS)).nullish(),
});

// The lexicon is indexed on first use, which is start-up and no part of a row's time.
readLabel('water');

answerRows(rowSchema, ({ id, text, tolerances }) => {
  const { verdict, score, confidence, uncertain, matches, unmatchedTokens } = assess(readLabel(text), {
    ...levelsOf([]),
    ...tolerances,
  });
  return {
    id,
    verdict,
    score,
    confidence,
    uncertain,
    matches: matches.map(({ ruleId, token, group, groups, certain, contribution }) => ({
      ruleId,
      token,
      group,
      groups,
      certain,
      contribution,
    })),
    unmatchedTokens,
  };
});
