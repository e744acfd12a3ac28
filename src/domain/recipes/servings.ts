import type { Span } from '../quantities/findQuantities';
import { valueOf, WHOLE_NUMBER } from '../quantities/numbers';
import { UNIT_NAMES } from '../quantities/units';
import { MAX_SERVINGS } from './recipe';

const ABOUT = '(?:(?:about|approx\\.?|around|up to|ca\\.?|circa|ongeveer) )?';
/** Of a range the lower end counts, which gives the larger serving. */
const COUNT = `${ABOUT}(${WHOLE_NUMBER})(?:(?: ?- ?| (?:to|tot|or|of|a) )\\w+)?`;
const EATERS =
  '(?:servings?|serves|portions?|people|persons?|personen|persoon|pers\\b\\.?|porties?|p\\b\\.?)';
const MEASURES = [...UNIT_NAMES].flatMap(([name, { unit }]) =>
  unit === 'gram' || unit === 'ml' ? name : [],
);
/** What is made, up to the end of its line: "12 muffins", but not "2 cups" or "20 minuten". */
const THINGS = `(?![.,]\\d| (?:${MEASURES.join('|')}|jar|min|minute|minuten|second|seconden|hour|uur)s?\\b)(?: [a-z]+){0,3}(?= *(?:$|[\\n\\r.,:;()|]))`;

/** In the order in which they are believed: "Makes 12 pancakes, serves 4" serves four. */
const PATTERNS = [
  `\\b(?:serves|feeds|servings|portions|(?:aantal )?(?:personen|porties))(?<!\\d [a-z]+)[ :]{0,4}${COUNT}(?: ${EATERS})?`,
  `(?:\\b(?:makes|yields?|for|voor)[ :]{1,4}|(?<![a-z\\d.,/-]|per ))${COUNT}[ -]?${EATERS}(?![a-z]| of | van )`,
  `\\b(?:serves|servings|personen|porties)[ :]{0,4}[\\r\\n]{1,4}${COUNT}(?= *(?:$|[\\r\\n]))`,
  `\\b(?:makes|yields?|maakt|goed voor|aantal)[ :]{1,4}${COUNT}${THINGS}`,
].map((pattern) => new RegExp(pattern));
const SAYS_SERVINGS = /serv(?:es|ing)|feeds|porti|people|\bpers|\d ?p\b|makes|yield|maakt|goed voor|aantal/;

/** "Voor 12 muffins" says it only at the top. Among the directions, "for 20 seconds" can open a line too. */
const MADE_FOR = new RegExp(
  `(?<=(?:^|[\\n\\r(]|ingredi[a-z]+|recipe|recept) ?)(?:for|voor) ${COUNT}${THINGS}`,
);
const TOP_LENGTH = 120;

/** How many a text without capitals or accents says that it serves, and all the places where it says so. */
export function findServings(text: string): { servings: number | null; spans: Span[] } {
  const found = [
    ...(SAYS_SERVINGS.test(text) ? PATTERNS.map((pattern) => pattern.exec(text)) : []),
    MADE_FOR.exec(text.slice(0, text.lastIndexOf('\n', TOP_LENGTH) + 1)),
  ].filter((match) => match !== null);
  const counts = found.map(([, count = '']) => Math.floor(valueOf(count)));
  return {
    servings: counts.find((count) => count >= 1 && count <= MAX_SERVINGS) ?? null,
    spans: found.map(({ index, 0: said }) => ({ start: index, end: index + said.length })),
  };
}
