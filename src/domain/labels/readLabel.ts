import { FOOD_ENTRIES } from '../lexicon/foods';
import { foldText } from '../text/foldText';
import { cutLabel } from './cutLabel';
import type { FoundFood, LabelMark, LabelReading } from './labelReading';

const PLAIN =
  'water sugar suiker salt zout rice rijst oil olie sunflower zonnebloemolie potato potatoes aardappel carrot wortel tomato tomaat flour powder yeast gist corn mais egg ei chicken kip cheese kaas and en with met'.split(
    ' ',
  );

export function readLabel(fullText: string, wasCut: boolean = false): LabelReading {
  const cut = cutLabel(fullText);
  const foods: FoundFood[] = [];
  const unmatchedTokens: string[] = [];
  const marks: LabelMark[] = [];
  const seen = new Set<string>();
  for (const { 0: printed, index: start } of cut.text.matchAll(/\p{L}[^,;()[\]]*/gu)) {
    const token = printed.trim().toLowerCase();
    if (seen.has(token)) continue;
    seen.add(token);
    const words: string[] = foldText(token).match(/[a-z]\w*/g) ?? [];
    const food = FOOD_ENTRIES.find(({ names }) =>
      `${names.en}, ${names.nl}`.split(', ').some((name) => words.includes(name)),
    );
    if (!food && words.every((word) => PLAIN.includes(word))) continue;
    marks.push({ kind: food ? 'trigger' : 'unknown', start, end: start + printed.trimEnd().length });
    if (!food) unmatchedTokens.push(token);
    else
      foods.push({
        foodId: food.id,
        token,
        groups: food.groups,
        weight: food.weight,
        potent: food.class === 'potent',
        doubt: food.class === 'doubtful' ? 'doubtfulFood' : null,
        position: seen.size,
        inSubList: false,
        percentage: null,
      });
  }
  const confidence = seen.size === 0 ? 0 : 1 - unmatchedTokens.length / seen.size;
  const parsable = foods.length > 0 || confidence >= 0.5;
  return {
    text: cut.text,
    wasCut: wasCut || cut.wasCut,
    parsable,
    foods,
    unmatchedTokens,
    confidence,
    marks,
  };
}
