import { z } from 'zod';
import { FODMAP_GROUPS } from '../src/domain/fodmapGroups';
import { foodById } from '../src/domain/foods/catalogue';
import { readList } from '../src/domain/recipes/readList';
import { MAX_SERVINGS } from '../src/domain/recipes/recipe';
import { assess } from '../src/domain/scoring/assess';
import { levelsOf, TOLERANCE_LEVELS } from '../src/domain/scoring/tolerances';
import { answerRows } from './answerRows';

const foodId = z.string().refine((id) => !!foodById(id), 'No food has this id');

const rowSchema = z.object({
  id: z.union([z.string(), z.number()]).optional(),
  text: z.string(),
  name: z.string().nullish(),
  servings: z.int().min(1).max(MAX_SERVINGS).nullish(),
  foodTolerances: z.record(foodId, z.enum(TOLERANCE_LEVELS)).nullish(),
  tolerances: z.partialRecord(z.enum(FODMAP_GROUPS), z.enum(TOLERANCE_LEVELS)).nullish(),
});

const NO_LEVELS = levelsOf([]);

// The lexicon is indexed on first use, which is start-up and no part of a row's time.
readList('water');
readList('2 eggs\n1 cup water');

answerRows(rowSchema, ({ id, text, name, servings, tolerances, foodTolerances }) => {
  const { verdict, score, confidence, uncertain, tag, banner, matches, unmatchedTokens } = assess(
    readList(text, { productName: name, servings }),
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
