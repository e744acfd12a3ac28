import { familyOf } from '../foods/families';
import { groupIngredients } from '../labels/ingredients/groupIngredients';
import { findTriggers, type Mention } from '../labels/matches/findTriggers';
import { isRuledOut } from './choices';
import { itemsOf, namesFood, readLine, type ReadLine } from './items';
import type { Line } from './layout';

const GARLIC = /garlic|knoflook/;
const ONION = /onion|shallot|scallion|sjalot|ajuin|(?:\b|bos|lente)ui(?:en|tjes?)?\b/;
const GOES_WITH_IT = /\b(?:serve|serveer|lekker|heerlijk|great|delicious)\b[^.]*/g;

function mentionsIn(line: Line): Mention[] {
  const read = readLine(line);
  const items = itemsOf(read);
  return findTriggers(groupIngredients(read.pieces)).filter(
    (mention) => !items.some((item) => item.words.includes(mention.name) && isRuledOut(mention, item)),
  );
}

/** Directions that fry an onion which the list forgot. "Garlic" is no news beside a garlic-infused oil. */
function forgottenAlliums(lines: readonly Line[], listed: string): Mention[] {
  const missing = [GARLIC, ONION].filter((name) => !name.test(listed));
  const isMissing = (text: string): boolean => missing.some((name) => name.test(text));
  return lines
    .flatMap((line) =>
      [...(isMissing(line.text) ? line.text.matchAll(/[^.!?]+/g) : [])].map(
        ({ index, 0: sentence }): Line => ({
          ...line,
          start: line.start + index,
          text: sentence.replace(GOES_WITH_IT, ''),
          quantities: [],
        }),
      ),
    )
    .filter(({ text }) => isMissing(text) && !text.includes('fodmap'))
    .flatMap(mentionsIn)
    .filter(({ food, name }) => familyOf(food.id) === 'onion-garlic' && isMissing(name.text));
}

/** A first line may be a title or an ingredient. "Banana bread" names what is made, and "milk" what goes in. */
function unlistedInTitle(title: Line, list: readonly ReadLine[]): Mention[] {
  if (title.text.includes('fodmap')) return [];
  const listed = new Set(list.flatMap(({ pieces }) => pieces.map(({ term }) => term?.trigger)));
  return mentionsIn(title).filter(({ food, name, ingredient }) => {
    const standsAlone = ingredient.words.filter(namesFood).length === 1;
    if (!name.term?.trigger)
      return title.role === 'title' && standsAlone && name.term?.food?.kind === 'sauce';
    if (listed.has(food)) return false;
    if (title.role === 'announcedTitle')
      return standsAlone && ingredient.siblings.length === 1 && name.term.role === 'trigger';
    return (
      standsAlone || !(name.term.role === 'generic' || list.some(({ text }) => text.includes(name.text)))
    );
  });
}

/** The triggers that the title or directions name and the list does not. */
export function namedOutsideList(layout: readonly Line[], list: readonly ReadLine[]): Mention[] {
  const listed = list.map(({ text }) => text).join('\n');
  const prose = layout.filter(({ role }) => role === 'direction' || role === 'announcedTitle');
  const [first] = layout;
  return [
    ...(first?.role === 'title' || first?.role === 'announcedTitle' ? unlistedInTitle(first, list) : []),
    ...forgottenAlliums(prose, listed),
  ];
}
