import { z } from 'zod';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { foodById } from '../foods/catalogue';
import { FODMAP_CONTENTS, type Answers, type Content } from '../foods/contents';
import { contentOf } from '../foods/holdings';
import { readMealName } from '../meals/readMealName';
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

/** The contents that the dish showed, and whether each was certain. */
function shownIn({ groups, doubtfulGroups, foodIds }: FirstReleaseDish): Map<Content, boolean> {
  const shown = new Map<Content, boolean>();
  for (const group of groups ?? []) {
    const isCertain = !doubtfulGroups.includes(group);
    const sources = foodIds.flatMap((id) => foodById(id) ?? []).filter((food) => food.groups.includes(group));
    if (group !== 'fructans') shown.set(group, isCertain);
    else if (sources.length === 0) shown.set('other-fructans', isCertain);
    else
      for (const food of sources) {
        const each = contentOf(food.id, group);
        shown.set(each, shown.get(each) || (isCertain && food.class !== 'doubtful'));
      }
  }
  return shown;
}

/**
 * Its form said "tap what you know", so what was left alone is no answer. A "no" is the chip "No groups", or
 * a food in the name that was tapped away.
 */
function answersOf(dish: FirstReleaseDish): Answers {
  if (dish.groups === null) return {};
  const shown = shownIn(dish);
  const named = readMealName(dish.mealName).chances;
  const answers: Partial<Record<Content, boolean>> = {};
  for (const each of FODMAP_CONTENTS) {
    if (shown.get(each)) answers[each] = true;
    else if (!shown.has(each) && (shown.size === 0 || named[each] === 1)) answers[each] = false;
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
