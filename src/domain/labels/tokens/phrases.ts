// Fixed phrases with figures or signs in them, as regular expressions over text without case or accents.

/** V8 unrolls a repeat of up to three, which makes these expressions far slower to compile. */
export const SPACE = '\\s{0,4}';

const AMOUNT = '\\d{1,4}(?:[.,]\\d{1,3})?';
const LESS_THAN = 'less\\s+than|minder\\s+dan';
const NEXT_TO_NOTHING = `(?:<|${LESS_THAN}|max\\.?)${SPACE}0[.,](?:0\\d{1,3}|1)\\s?[%g]`;

export const PERCENTAGE = `${AMOUNT}${SPACE}(?:%|percent\\b|procent\\b)`;

/** "2% or less", which opens the small ingredients. */
export const MINOR_LIST = `(?:${LESS_THAN})\\s*${PERCENTAGE}|${PERCENTAGE}\\s*or\\s+less`;

/** French articles, and abbreviations whose full stops end no sentence. */
export const FILLER = `[dl]'(?=[a-z]{2})|o\\.a\\.|e\\.g\\.`;

/** What is read as one word of the dictionary, however it is printed. */
export const SPELLED_OUT: readonly { word: string; pattern: string }[] = [
  {
    word: 'lactosevrij',
    pattern: `lactose(?:gehalte| content)?[\\s:(]{0,4}${NEXT_TO_NOTHING}|${NEXT_TO_NOTHING} lactose`,
  },
  {
    word: 'lactosevrij',
    pattern: '(?:zonder|without)(?<=(?:m[ei]lk|urt|kwark|room|cream) +[a-z]+) +lactose',
  },
  // The fruit and sugar content that the law makes a jam state.
  {
    word: 'fruitcontent',
    pattern: '(?:bereid met|prepared with|made with) \\d+ ?g(?:ram)? (?:of )?(?:vruchten|fruit)\\b',
  },
  // The fat content of American milk.
  { word: 'lowfat', pattern: '[12] ?%(?= +milk\\b(?! +(?:pow|sol|pro)))' },
  // A spoon, as in "2 el.": otherwise "el" would count as Spanish, and its full stop would end the sentence.
  { word: 'lepel', pattern: '(?:[etk]l|eetl|theel|koffiel|tbsp?|tsp)\\b(?<=[\\d½¼¾] {0,3}[a-z]+)\\.?' },
  // After a number, the Dutch "kan" is a jug and not the "may" of "may contain".
  { word: 'beker', pattern: 'kan\\b(?<=\\b[1-9] {1,3}kan)' },
  { word: 'without', pattern: 'w/o\\b' },
  { word: 'and', pattern: '&(?:amp;)?' },
];

/** What follows the hyphen of a shared ending: "tarwe- en maiszetmeel". */
export const AFTER_OPEN_HYPHEN = '\\s*[,/&]|\\s+(?:en|of|and|or)\\b';

/** How a line of a recipe opens: with a bullet, or with a quantity that is no percentage. */
export const RECIPE_LINE = /^\s*(?:[-*•] |[½¼¾]|\d+(?:[.,/]\d+)?(?: *[½¼¾])? *(?!percent|procent)[a-z])/;

/** The first line of a nutrition table. */
export const TABLE_LINE = /nutrition|voedingswaarde|\d ?(?:kj|kcal)|\b(?:per|pour|pro|je) 100/;
