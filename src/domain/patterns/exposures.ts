import { LIKELY } from '../foods/contents';
import { forEachInSlices, type Sliced } from './slices';
import { CONTENT_SUBJECTS, type PatternSubject } from './subjects';
import { likeliestServing, type ReadMeal, type Serving } from './timeline';

/** A meal that may hold a subject. */
export interface Helping {
  /** The meal's place among the meals. */
  place: number;
  serving: Serving;
  chance: number;
}

export interface Eaten {
  subject: PatternSubject;
  /** Oldest first, at most one a meal. */
  helpings: Helping[];
}

/** Every content and every named dish, with the meals that hold it with at least this chance. */
export function* listEaten(meals: readonly ReadMeal[], leastChance: number = LIKELY): Sliced<Eaten[]> {
  const contents = CONTENT_SUBJECTS.map((subject) => ({ subject, helpings: [] as Helping[] }));
  const dishes = new Map<Serving['dish'], Eaten>();
  let place = 0;
  yield* forEachInSlices(meals, (meal) => {
    const { chances } = meal;
    contents.forEach(({ subject: { key }, helpings }) => {
      const chance = chances[key];
      if (chance >= leastChance) helpings.push({ place, serving: likeliestServing(meal, key), chance });
    });
    for (const serving of meal.servings) {
      const { dish } = serving;
      let eaten = dishes.get(dish);
      if (!eaten) dishes.set(dish, (eaten = { subject: { kind: 'meal', key: dish.name }, helpings: [] }));
      if (eaten.helpings.at(-1)?.place !== place) eaten.helpings.push({ place, serving, chance: 1 });
    }
    place += 1;
  });
  return [...contents, ...dishes.values()].filter(({ subject }) => subject.key !== '');
}
