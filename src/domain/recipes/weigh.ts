import { foodById, TRACE_WEIGHT, type Food } from '../foods/catalogue';
import { weightOf } from '../foods/weights';
import type { Findings, FoundFood } from '../labels/labelReading';
import { formNamedBy, type Mention } from '../labels/matches/findTriggers';
import { isUnknown, printedToken, type Piece } from '../labels/tokens/piece';
import { formSaid } from '../quantities/formSaid';
import { gramsOf } from '../quantities/gramsOf';
import { totalOf } from '../quantities/totalOf';
import { weighed } from '../scoring/portions';
import { namesFood, type Item } from './items';

type Named = Pick<Mention, 'food' | 'name' | 'words' | 'doubt'>;

/** One place where a recipe asks for a food. */
interface Use {
  form: Food;
  found: FoundFood;
  grams: number | null;
  /** Whether the grams are those of something that only holds it: the mustard of "honey mustard". */
  isPart: boolean;
}

/** These are the food itself in another shape: almond flour, coconut butter, ricotta cheese. */
const SHAPES = ['flour', 'butter', 'cheese', 'nut'];

function isPartOf({ food, name }: Named, item: Item): boolean {
  const head = item.name.findLast(namesFood)?.term;
  const isDish = !name.term?.trigger && name.term?.food !== food;
  return (
    isDish ||
    !(
      head === name.term ||
      head?.trigger === food ||
      SHAPES.includes(head?.id ?? '') ||
      head?.food?.kind === food.kind
    )
  );
}

function gramsIn(item: Item, form: Food, name: Piece, isPart: boolean): number | null {
  const portions = totalOf(item.line.text, item.measures);
  // In "2 trays strawberries" the word that is not known may be what is counted.
  const countsOther = isPart || item.name.some((word) => word.start < name.start && isUnknown(word));
  return countsOther && portions.some(({ unit }) => unit === 'piece')
    ? null
    : gramsOf(form, portions, item.text, 'recipe');
}

function askedFor(text: string, named: Named, items: readonly Item[]): Use {
  const { food, name, words, doubt } = named;
  const at = items.findIndex((each) => each.name.includes(name));
  const item = items[at];
  const form = formSaid(formNamedBy(words, food), item?.text ?? '');
  const isPart = !!item && isPartOf(named, item);
  return {
    form,
    isPart,
    grams: item ? gramsIn(item, form, name, isPart) : null,
    found: {
      foodId: food.id,
      formId: form.id,
      token: printedToken(text, words),
      groups: food.groups,
      amount: 'usual',
      weight: weightOf(food, 'usual'),
      potent: food.class === 'potent',
      doubt,
      position: item ? at + 1 : items.length + 1,
      inSubList: false,
      percentage: null,
    },
  };
}

/** The lines that ask for one food add up. Where some give no amount, the heavier reading counts. */
function together(uses: readonly Use[], servings: number): FoundFood {
  const total = uses.reduce((sum, { grams, isPart }) => sum + (isPart ? 0 : (grams ?? 0)), 0);
  const readings = uses.map(({ form, found, grams, isPart }) => {
    if (grams === null) return found;
    const exact = isPart ? found : weighed(found, form, total / servings);
    if (!isPart && form.lowPortion) return exact;
    // Breadcrumbs and noodles hold no more fructans than their weight in wheat.
    const measure = (!form.lowPortion && found.foodId === 'wheat' && foodById('wheat')) || form;
    const atMost = weighed(found, measure, (isPart ? grams : total) / servings);
    return atMost.amount === 'small' ? { ...atMost, serving: exact.serving } : exact;
  });
  return readings.reduce((best, next) =>
    next.weight > best.weight || (next.weight === best.weight && !best.serving) ? next : best,
  );
}

function perServing(uses: readonly Use[], servings: number): FoundFood[] {
  const byFood = new Map<string, Use[]>();
  for (const use of uses) {
    const key = use.form.weight <= TRACE_WEIGHT ? use.found.foodId : use.form.id;
    byFood.set(key, [...(byFood.get(key) ?? []), use]);
  }
  return [...byFood.values()].map((each) => together(each, servings));
}

/** Broccoli and courgette are no triggers on a label, which doesn't say how much is eaten. */
const limitedFoods = (item: Item): Named[] =>
  item.name.flatMap((name) => {
    const { food: named, trigger } = name.term ?? {};
    // A Dutch paprika that is counted is the vegetable.
    const food =
      named?.id === 'paprika' && item.measures[0]?.unit === 'piece' ? foodById('sweet-pepper') : named;
    const isSeasoning = /^[^,(]*(?:\bseeds?\b|zaad)/.test(item.text);
    return food?.lowPortion && !trigger && !name.isGuess && !isSeasoning
      ? { food, name, words: [name], doubt: null }
      : [];
  });

/** The foods of one serving, each with the amount that its quantities come to. */
export function foodsPerServing(
  text: string,
  mentions: readonly Mention[],
  items: readonly Item[],
  servings: number,
): Required<Pick<Findings, 'foods' | 'freeFoods' | 'limitedFoods'>> {
  const limited = items
    .flatMap(limitedFoods)
    .map((named) => askedFor(text, named, items))
    .filter(({ grams, isPart }) => grams !== null && !isPart);
  const uses = mentions.map((mention) => askedFor(text, mention, items));
  const isTrigger = ({ found }: Use): boolean => found.groups.length > 0;
  return {
    foods: perServing(uses.filter(isTrigger), servings),
    freeFoods: uses.flatMap((use) => (isTrigger(use) ? [] : use.found)),
    limitedFoods: perServing(limited, servings),
  };
}
