import { LANGUAGES, type Language } from '../language';
import { FOODS } from '../lexicon/foods';
import { complete, indexed, type Completion, type Indexed } from '../looseFood/completion';
import { readMealName } from '../meals/readMealName';

const MOST_FOODS = 6;
/** One food has many names, so more names are sought than foods shown. */
const MOST_NAMES = 30;

type FoodName = Completion & { foodId: string };

const indexes = new Map<Language, Indexed<FoodName>[]>();

/** The shown name comes first, then the others in the user's language, then those in the other. */
function namesFor(language: Language): Indexed<FoodName>[] {
  const names =
    indexes.get(language) ??
    FOODS.flatMap(({ id: foodId, names: all }) =>
      LANGUAGES.flatMap((each) =>
        all[each]
          .split(',')
          .map((name, at) => indexed({ foodId, name, rank: each === language ? Math.min(at, 1) : 2 })),
      ),
    );
  indexes.set(language, names);
  return names;
}

/** The lexicon's foods for what is typed so far: those of that name, then those in a dish of that name. */
export function foodsNamedLike(typed: string, language: Language): string[] {
  const named = complete(typed, namesFor(language), MOST_NAMES).map(({ item }) => item.foodId);
  return [...new Set([...named, ...readMealName(typed).foodIds])].slice(0, MOST_FOODS);
}
