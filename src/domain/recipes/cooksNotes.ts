import type { Quantity, Span } from '../quantities/findQuantities';

/** What a cook says of an ingredient that takes a trigger out of it. */
export type Claim = 'lowFodmap' | 'noOnion' | 'greenOnly' | 'noLactose' | 'noWheat';

/** A stretch of a line that names no ingredient. */
export interface Note extends Span {
  claim: Claim | null;
}

const ALLIUM =
  '(?:garlic|onions?|shallots?|scallions?|leeks?|knoflook|look|ui(?:en|tjes?)?|ajuin|sjalot(?:ten|jes?)?|prei)';
const ALLIUMS = `${ALLIUM}(?:[- ]*(?:and|or|en|of|[&/,]) *${ALLIUM})?`;
const INFUSED = '(?:infused|flavou?red|geinfuseerde?|geinfundeerde?|gearomatiseerde?)';
const GREEN_PART = '(?:parts?|tops?|tips?|leaves|leaf|ends?|bits?|stems?|stalks?|portions?|sections?)';
const WHITE_PART = `(?:the |het |de )?(?:whites?|witte|wit|bulbs?)(?: ${GREEN_PART}| bulbs?| deel| gedeelte)?`;
const NO_WHITE = new RegExp(
  `\\b(?:discard|remove|no|not|without|avoid|zonder|niet|geen) ${WHITE_PART}|${WHITE_PART} (?:discarded|removed|niet|weg)`,
  'g',
);

const WITH_WHITE =
  /\b(?:whites?|wit|witte|bulbs?|pale|light|lichtgroene?|including|inclusief|separated?|reserved?|apart|(?:with|and) (?:the |their )?green|(?:met|ook) het groen)\b/;

const NO_GREEN =
  /\b(?:discard|remove|verwijder)[a-z]* (?:the |het )?(?:dark |donker)?gr[eo]en|gr[eo]en[a-z]*(?: [a-z]+)? (?:removed|discarded|trimmed off|verwijderd|weg|niet)\b/;

/** "Green part only" settles it, whatever the rest of the line does with the white. */
function usesTheWhite(line: string, green: number): boolean {
  const clause = `${/[^,;()]*$/.exec(line.slice(0, green))}${/[^,;()]*/.exec(line.slice(green))}`;
  const said = /\b(?:only|alleen|enkel)\b/.test(clause) ? clause : line;
  return NO_GREEN.test(said) || WITH_WHITE.test(said.replace(NO_WHITE, ''));
}

interface Rule {
  claim: Claim | null;
  pattern: RegExp;
  /** What the rest of the line must show. */
  needs?: RegExp;
}

const rule = (claim: Claim | null, patterns: string[], needs?: RegExp): Rule => ({
  claim,
  pattern: new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'g'),
  needs,
});

const RULES: readonly Rule[] = [
  // Fructans don't dissolve in fat.
  rule(
    null,
    [
      `${ALLIUMS}[- ]*${INFUSED}`,
      `${INFUSED} (?:with |met )?${ALLIUMS}`,
      `met ${ALLIUM}(?:smaak|aroma)`,
      `(?<=(?:tbsp?|tsp|spoons?|[etm]l|lepels?|cups?|or|of)\\.? )${ALLIUM}(?=[- ]?(?:olive oil|oil|olijfolie|olie)\\b)`,
      `${ALLIUM}(?:olijf)olie`,
    ],
    /oil\b|olie\b|\bghee\b|\bevoo\b/,
  ),
  rule(null, [`${ALLIUMS}(?: powder|poeder)?[- ]?(?:replacers?|replacement|substitute|vervangers?)`]),
  rule(null, ['garlic(?= chives?)']),
  rule(null, [`${ALLIUMS}(?:[- ]like)?[- ]?(?:flavou?r|taste|smaak)`], /asaf|\bhing\b|chives|bieslook/),
  // The word before it has already said what they are made of.
  rule(null, ['(?:noodles|pasta)(?<=(?:vermicelli|soba|spaghetti|penne) [a-z]+)']),
  rule('noOnion', [`${ALLIUMS}[- ]?(?:free|vrije?)`]),
  rule('lowFodmap', [
    'low[- ]?fod(?:map)?s?',
    'low in fodmaps?',
    'fodmap[- ]?(?:friendly|free|safe|arme?|proof|vrije?|vriendelijke?)',
    'laag[- ](?:in )?fodmaps?',
    'fody',
  ]),
  rule('noLactose', ['(?:lactose|dairy|zuivel)[- ]?(?:free|vrije?)']),
  rule('noWheat', ['(?:gluten|wheat|tarwe)[- ]?(?:free|vrije?)', 'gf']),
  rule('greenOnly', [
    `(?:dark[- ])?green (?:leafy )?${GREEN_PART}`,
    '(?:greens?|tops) only',
    '(?:only|just) the (?:dark )?(?:greens?|tops)',
    `greens(?<=${ALLIUM}[ ,(]+greens)`,
    `tops(?<=${ALLIUM} tops)`,
    'groen(?= van)',
    '(?<=[(,] ?)(?:dark )?(?:green|groen)(?= *(?:\\)|$))',
    '(?:donker)?groene? (?:deel|delen|gedeeltes?|stuk|stukken|blad|bladeren|loof|toppen|uiteinden?|stengels?)',
    '(?:het|alleen|enkel) (?:donker)?(?:groen|loof)',
  ]),
];

/** After these, a line names what is not in it. */
const RULES_OUT =
  "no|(?:that |which )?(?:do|does) not|not|(?:do|does)n'?t|without|free (?:of|from)|instead of|in place of|to replace|replaces|zonder|geen|niet|vrij van|in plaats van|i\\.?p\\.?v";
const ADVISES =
  'check|choose one|make sure|ensure|be sure|watch|avoid|look for|beware|let op|let erop|controleer|kijk|zorg';
const NAMES_WHAT_IS_ABSENT = new RegExp(`\\b(?:(${ADVISES})|${RULES_OUT})\\b(?!-)`, 'g');
const NAMES_ALLIUM = new RegExp(`\\b${ALLIUM}\\b`);
/** These describe the food after them: "no salt added stock". */
const DESCRIBES = /^[a-z]+ (?:salt|sugar|added|boil|bake|cook|fat|too|te)\b/;

/** "Without onion, garlic or leek" */
const ABSENT_ALLIUMS = new RegExp(`^[a-z ]+ ${ALLIUM}, [a-z]+,? (?:or|of|and|en) `);
const ENDS = {
  advice: /\)|$/,
  list: /\)|\b(?:with|met|but|maar)\b|$/,
  clause: /[,;()]|\b(?:with|met|but|maar)\b|$/,
};

function claimOf(absent: string): Claim | null {
  if (/^n.*(?:free|vrij)/.test(absent)) return null;
  return NAMES_ALLIUM.test(absent) ? 'noOnion' : absent.includes('lactose') ? 'noLactose' : null;
}

/** "Stock (check for onion, garlic)" ends with its bracket, and "chicken without skin, onion" at its comma. */
function absences(line: string, quantities: readonly Quantity[]): Note[] {
  return [...line.matchAll(NAMES_WHAT_IS_ABSENT)].flatMap(({ index: start, 1: advice }) => {
    const rest = line.slice(
      start,
      quantities.find((each) => each.start > start && /\d/.test(line.charAt(each.start)))?.start,
    );
    if (!advice && DESCRIBES.test(rest) && !NAMES_ALLIUM.test(rest.split(' ', 3).join(' '))) return [];
    const isInBrackets = line.lastIndexOf('(', start) > line.lastIndexOf(')', start);
    const ending = advice ? ENDS.advice : isInBrackets || ABSENT_ALLIUMS.test(rest) ? ENDS.list : ENDS.clause;
    const said = rest.slice(0, rest.search(ending));
    return { start, end: start + said.length, claim: claimOf(said) };
  });
}

/** The notes in a folded ingredient line. */
export function findNotes(line: string, quantities: readonly Quantity[]): Note[] {
  const notes = line.search(NAMES_WHAT_IS_ABSENT) < 0 ? [] : absences(line, quantities);
  const ruledOut = [...notes];
  for (const { claim, pattern, needs } of RULES) {
    if (line.search(pattern) < 0 || needs?.test(line) === false) continue;
    for (const { index: start, 0: said } of line.matchAll(pattern)) {
      // "Not gluten-free" and "without the green tops" claim nothing.
      const isDenied = ruledOut.some(
        (note) =>
          note.start < start &&
          start < note.end &&
          /^(?:no|without|zonder|niet|geen)/.test(line.slice(note.start)),
      );
      const isUndone = claim === 'greenOnly' && usesTheWhite(line, start);
      notes.push({ claim: isDenied || isUndone ? null : claim, start, end: start + said.length });
    }
  }
  return notes;
}
