import { ADVICE_WORDS, SENTENCE_WORDS } from '../labels/sections/directionWords';
import { blanked, findQuantities, type Quantity, type Span } from '../quantities/findQuantities';
import { wordSet } from '../words/term';

/** A `title` may be a first ingredient, unless it is `announced` by what follows it. */
export type LineRole = 'ingredient' | 'title' | 'announcedTitle' | 'direction' | 'note';

export interface Line {
  role: LineRole;
  /** Its place in the whole text. */
  start: number;
  /** Folded, with spaces for its bullet or heading. */
  text: string;
  quantities: Quantity[];
  /** Whether it was printed on several lines. */
  isJoined?: boolean;
}

/** A heading stands alone on its line, or before a colon. */
const heading = (names: string): RegExp => new RegExp(`^ *(?:${names})(?:[^a-z\\d]*$| *:)`);

const INGREDIENTS = heading(
  "[il1]ngredi[a-z]+(?: list)?|benodigdheden|boodschappen(?:lijst)?|(?:what )?you(?:'ll| will)? need|(?:wat|dit) (?:heb je|je) nodig(?: hebt)?",
);
const DIRECTIONS = heading(
  'method|directions?|instructions?|preparation|steps?(?: 1)?|how to make.*|bereiding(?:swijze)?|bereiden|werkwijze|instructies|stap(?:pen| 1)|aan de slag|zo maak je.*',
);
const NOTES = heading(
  "(?:[a-z']+ ){0,2}(?:notes?|tips?)|nutrition.{0,30}|per (?:serving|portie)|(?:special )?equipment|variations?|substitutions?|voedingswaarde.{0,30}|notities?|opmerking(?:en)?|let op|variatie(?:tip)?|materiaal",
);
const FACTS =
  /^ *(?:(?:prep[a-z]*|cook(?:ing)?|total|active|bak(?:e|ing))(?: time| in|:| \d)|ready in|(?:course|cuisine|author|category|keywords?|diet|gang|keuken|auteur)\b|[a-z]*tijd\b|https?:|www\.|\d+ ?(?:min(?:s|utes|uten)?|hours?|uur|kcal)\b)/;
const PART =
  /^ *(?:(?:for|voor|to|om te) [a-z' -]{3,40}:|(?:for the|voor de|voor het)(?: [a-z-]+){1,3} *$|(?:to serve|for serving|toppings?|dressing|marinade|filling|vulling|garnish|garnering|optional|optioneel)(?: *:| *$)|[a-z][a-z' &-]{2,40}: *$)/;
const BULLET = /^[^a-z\d(¼-¾⅐-⅞.]*(?:\d{1,2}[.)] +)?/;

const OPENERS = wordSet(
  `${ADVICE_WORDS}, in, meanwhile, once, when, while, then, next, finally, using, after, put, peel, slice, mash, fold,
  prepare, rub, wrap, sift, press, process, puree, pulse, set, start, take, saute, wash, top, divide, let, make, line, grease, this, these, i, if, you, we, was, schil, prak, hak, rasp, dit, deze,
  als, je, ik, maak, pel`,
);
const SMALL_WORDS = wordSet(SENTENCE_WORDS);
const MIN_SENTENCE_WORDS = 3;
/** No ingredient without a quantity takes this many words and a full stop. */
const LONG_SENTENCE = 12;

const wordsIn = (text: string): string[] => text.match(/[a-z]+/g) ?? [];
const without = (pattern: RegExp, text: string): string =>
  text.replace(pattern, (said) => ' '.repeat(said.length));

const opensWithQuantity = ({ text, quantities }: Line): boolean =>
  !!quantities[0] && !/[a-z]/.test(text.slice(0, quantities[0].start));

/** "Fruit de ui" and "Roast for an hour.", but not "fruit" or "roast beef". */
function isSentence({ text, quantities }: Line): boolean {
  if (quantities[0]?.measures[0]?.isBare === false && /^ *[^a-z ]/.test(text)) return false;
  const words = wordsIn(text);
  const readsOn = /[.!] *$/.test(text) || words.slice(1, 4).some((word) => SMALL_WORDS.has(word));
  if (OPENERS.has(words[0] ?? '') && words.length >= MIN_SENTENCE_WORDS && readsOn) return true;
  const outsideBrackets = wordsIn(text.replace(/\([^)]*\)/g, ''));
  return (
    /^ *[a-z].*[.!?][) ]*$/.test(text) &&
    outsideBrackets.length >= LONG_SENTENCE &&
    outsideBrackets.some((word) => SMALL_WORDS.has(word))
  );
}

/** Among directions or notes, a short line with a figure in front opens the next part's ingredients. */
const resumesList = (line: Line): boolean =>
  opensWithQuantity(line) &&
  /^ *[^a-z ][^.]*$/.test(line.text) &&
  !/\b(?:the|then|until|into|de|het|toe|erbij|erdoor)\b/.test(line.text.split(/[,(]/, 1)[0] ?? '');

/** Before the heading, such a line shows that the list has begun: a cake mix's own, above its "You will need". */
const listsIngredients = (line: Line): boolean =>
  (resumesList(line) && !line.quantities[0]?.measures[0]?.isBare) ||
  (line.text.split(',').length > 3 && !FACTS.test(line.text) && !isSentence(line));

/** Most of a recipe's text, and not worth searching for quantities. */
const PARAGRAPH = /^ *[a-z][^\d:]{20}.{60,}[.!] *$/;

function lineOf(start: number, printed: string): Line {
  const text = without(BULLET, printed);
  return { role: 'ingredient', start, text, quantities: PARAGRAPH.test(text) ? [] : findQuantities(text) };
}

const isOnlyQuantity = (line: Line | undefined): boolean =>
  !!line && line.quantities.length > 0 && !/[a-z]/.test(blanked(line.text, line.quantities));

/** Print wraps a long line, and a copied table puts each quantity on a line before or after its food. */
function unwrapped(lines: readonly Line[]): Line[] {
  const afterLast = lines[lines.findLastIndex(isOnlyQuantity) + 1];
  const quantitiesFollow = !afterLast || DIRECTIONS.test(afterLast.text) || NOTES.test(afterLast.text);
  const whole: Line[] = [];
  lines.forEach((line, at) => {
    const previous = lines[at - 1];
    const ending = previous?.text.trimEnd().slice(-2) ?? '';
    const goesOn =
      previous &&
      (isOnlyQuantity(quantitiesFollow ? line : previous) ||
        /[a-z]-/.test(ending) ||
        /^ *\(/.test(line.text) ||
        (/\([^)]*$/.test(previous.text) && /^[^(]*\)/.test(line.text)) ||
        (ending.endsWith(',') && !opensWithQuantity(line)));
    const last = whole.at(-1);
    if (goesOn && last) last.text = last.text.padEnd(line.start - last.start) + line.text;
    else whole.push({ ...line });
  });
  const lengths = new Map(lines.map(({ start, text }) => [start, text.length]));
  return whole.map((line) =>
    lengths.get(line.start) === line.text.length
      ? line
      : { ...lineOf(line.start, line.text), isJoined: true },
  );
}

const TITLE_CASE = /\p{Lu}.* \p{Lu}/u;
const EMPTY_LINE = /\n\s*\n/;

/** A title is told by its capitals, or by the servings, a heading or a gap below it. */
function roleOfFirst(text: string, first: Line, second: Line, servings: readonly Span[]): LineRole {
  const printed = text.slice(first.start, first.start + first.text.length);
  if (first.quantities.length > 0 || !/^[\s#]*\p{L}/u.test(printed)) return 'ingredient';
  const below = text.slice(second.start + second.text.length);
  const isAnnounced =
    second.role !== 'ingredient' ||
    servings.some(({ start }) => start > first.start && start < second.start) ||
    (EMPTY_LINE.test(text.slice(first.start, second.start)) &&
      below.search(EMPTY_LINE) !== below.indexOf('\n')) ||
    (TITLE_CASE.test(printed) &&
      !/ \p{Lu}/u.test(text.slice(second.start, second.start + second.text.length)));
  return isAnnounced ? 'announcedTitle' : 'title';
}

/** Cuts a text into lines, and tells the ingredients from the title, directions and notes around them. */
export function layoutOf(text: string, folded: string, servings: readonly Span[]): Line[] {
  const printed = [...blanked(folded, servings).matchAll(/[^\r\n]+/g)].filter(([text]) =>
    /[a-z\d¼-¾⅐-⅞]/.test(text),
  );
  const lines = unwrapped(printed.map(({ index, 0: text }) => lineOf(index, text)));
  const listAt = lines.findIndex(({ text }) => INGREDIENTS.test(text));
  const introEnd = lines.slice(0, Math.max(0, listAt)).some(listsIngredients) ? -1 : listAt;
  let section: LineRole = 'ingredient';
  let hasList = false;

  lines.forEach((line, at) => {
    const { text } = line;
    const opening = [INGREDIENTS, DIRECTIONS, NOTES, FACTS, PART].find((pattern) => pattern.test(text));
    const isAlone = !!opening && !/[a-z]/.test(without(opening, text));
    const next = lines[at + 1];
    if (opening === PART && isAlone && next && resumesList(next)) section = 'ingredient';
    if (at < introEnd) line.role = at === 0 ? 'announcedTitle' : resumesList(line) ? 'direction' : 'note';
    else if (opening === FACTS) line.role = 'note';
    else if (opening === DIRECTIONS || opening === NOTES) {
      line.role = opening === NOTES ? 'note' : 'direction';
      if (hasList && (isAlone || opening === DIRECTIONS)) section = line.role;
    } else if (opening && (opening === INGREDIENTS || (section === 'ingredient' && !isSentence(line)))) {
      section = 'ingredient';
      if (isAlone) line.role = 'direction';
      else Object.assign(line, lineOf(line.start, without(opening, text)));
    } else if (section !== 'note' && isSentence(line)) {
      line.role = 'direction';
      if (hasList && !lines.slice(at + 1, at + 3).some(resumesList)) section = 'direction';
    } else {
      if (section === 'direction' && resumesList(line)) section = 'ingredient';
      line.role = section;
    }
    hasList ||= line.role === 'ingredient' && line.quantities.length > 0;
  });

  const [first, second] = lines;
  if (first?.role === 'ingredient' && second && listAt !== 0)
    first.role = roleOfFirst(text, first, second, servings);
  return lines;
}
