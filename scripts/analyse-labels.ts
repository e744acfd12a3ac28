import { z } from 'zod';
import { FODMAP_GROUPS } from '../src/domain/fodmapGroups';
import { foodById } from '../src/domain/foods/catalogue';
import { readLabel } from '../src/domain/labels/readLabel';
import { assess } from '../src/domain/scoring/assess';
import { levelsOf, TOLERANCE_LEVELS } from '../src/domain/scoring/tolerances';
import { answerRows } from './answerRows';

const foodId = z.string().refine((id) => !!foodById(id), 'No food has this id');

const rowSchema = z.object({
  id: z.union([z.string(), z.number()]).optional(),
  text: z.string(),
  name: z.string().nullish(),
  foodTolerances: z.record(foodId, z.enum(TOLERANCE_LEVELS)).nullish(),
  tolerances: z.partialRecord(z.enum(FODMAP_GROUPS), z.enum(TOLERANCE_LEVELS)).nullish(),
});

const NO_LEVELS = levelsOf([]);

// The lexicon is indexed on first use, which is start-up and no part of a row's time.
readLabel('water');

answerRows(rowSchema, ({ id, text, name, tolerances, foodTolerances }) => {
  const { verdict, score, confidence, uncertain, tag, banner, matches, unmatchedTokens } = assess(
    readLabel(text, { productName: name }),
    { ...NO_LEVELS, ...tolerances, foods: foodTolerances ?? {} },
  );
  return {
    id,
    verdict,
    score,
    confidence,
    uncertain,
    tag,
    banner,
    matches: matches.map(({ ruleId, token, group, groups, certain, amount, contribution }) => ({
      ruleId,
      token,
      group,
      groups,
      certain,
      amount,
      contribution,
    })),
    unmatchedTokens,
  };
});
