import { z } from 'zod';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { foodById } from '../lexicon/foods';
import { constituentOf } from '../meals/chances';
import { FRUCTAN_CONSTITUENTS, type Answers, type Constituent } from '../meals/contents';
import { foldText } from '../text/foldText';

// The first release stored a meal's groups without saying who gave them. Only a dish that it remembered was
// corrected by the user, so that dish, and its meals with the same contents, get answers.

const groupsSchema = z.array(z.enum(FODMAP_GROUPS));
const dishSchema = z.object({
  mealName: z.string(),
  groups: groupsSchema.nullable(),
  doubtfulGroups: groupsSchema,
  foodIds: z.array(z.string()),
});

type FirstReleaseDish = z.infer<typeof dishSchema>;

function answersOf({ groups, doubtfulGroups, foodIds }: FirstReleaseDish): Answers {
  if (groups === null) return {};
  const answers: Partial<Record<Constituent, boolean>> = {};
  for (const group of FODMAP_GROUPS) {
    if (group !== 'fructans' && !doubtfulGroups.includes(group)) answers[group] = groups.includes(group);
  }
  const sources = foodIds
    .flatMap((id) => foodById(id) ?? [])
    .filter((food) => food.groups.includes('fructans'));
  const hasFructans = groups.includes('fructans');
  if (hasFructans && sources.length === 0)
    return doubtfulGroups.includes('fructans') ? answers : { ...answers, 'other-fructans': true };
  for (const each of FRUCTAN_CONSTITUENTS) {
    const foods = hasFructans ? sources.filter(({ id }) => constituentOf(id, 'fructans') === each) : [];
    if (foods.length === 0) answers[each] = false;
    else if (!doubtfulGroups.includes('fructans') && foods.some((food) => food.class !== 'doubtful'))
      answers[each] = true;
  }
  return answers;
}

/** Undefined for a row that is no dish, which then fails its check. */
export function answersOfDish(row: unknown): Answers | undefined {
  const dish = dishSchema.safeParse(row).data;
  return dish && answersOf(dish);
}

const contentsKey = ({ mealName, groups, doubtfulGroups, foodIds }: Record<string, unknown>): string =>
  JSON.stringify([foldText(String(mealName)), groups, doubtfulGroups, foodIds]);

const isUnscannedMeal = (row: unknown): row is Record<string, unknown> =>
  typeof row === 'object' && row !== null && 'scanId' in row && row.scanId === null;

/** The entries, with answers on each meal that is as its remembered dish. Neither table has been checked. */
export function withMealAnswers<Rows>(entries: Rows, dishes: unknown): Rows {
  if (!Array.isArray(entries) || !Array.isArray(dishes) || dishes.length === 0) return entries;
  const answers = new Map<string, Answers>();
  for (const row of dishes) {
    const dish = dishSchema.safeParse(row).data;
    if (!dish) return entries;
    answers.set(contentsKey(dish), answersOf(dish));
  }
  return entries.map((row) => {
    const given = isUnscannedMeal(row) && answers.get(contentsKey(row));
    return given ? { ...row, answers: given } : row;
  }) as Rows;
}
