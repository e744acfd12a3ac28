import { z } from 'zod';
import { aiAnalysisSchema, type AiAnalysis } from '../../../src/domain/api/schemas';
import { Refusal } from '../refusal';

const MOST_INGREDIENTS = 20;
const SAFETY_CLAIM = /\b(un|on)?(saf(e|er|est|ely)|veilig(e|er|ste?)?)\b/i;

const ingredient = aiAnalysisSchema.shape.perIngredient.element;

/** Strict structured output knows no optional fields, so the model says null for "no group". */
const answerSchema = aiAnalysisSchema.extend({
  perIngredient: z
    .array(ingredient.extend({ group: ingredient.shape.group.unwrap().nullable().default(null) }))
    .max(MOST_INGREDIENTS),
});

export const ANSWER_JSON_SCHEMA = z.toJSONSchema(answerSchema);

export const modelFailure = (cause: string): Refusal => new Refusal('modelFailed', `The model ${cause}.`);

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Whole words only ("suiker" holds no "ui"), wherever the label happens to break them ("knof-look"). */
function standsIn(labelWords: readonly string[], token: string): boolean {
  const wanted = wordsOf(token).join('');
  return labelWords.some((_, start) => {
    let run = '';
    for (let next = start; next < labelWords.length && run.length < wanted.length; next++) {
      run += labelWords[next];
    }
    return run !== '' && run === wanted;
  });
}

/** The model's answer as the app may show it, or a refusal. */
export function checkAnswer(answer: unknown, ingredientsText: string): AiAnalysis {
  const parsed = answerSchema.safeParse(answer);
  if (!parsed.success) throw modelFailure('answered outside the schema');
  const { verdict, summary, perIngredient } = parsed.data;

  const labelWords = wordsOf(ingredientsText);
  const onLabel = perIngredient.filter(({ token }) => standsIn(labelWords, token));
  // A stray remark can be dropped, but the verdict and summary may rest on an invented trigger.
  if (perIngredient.some((named) => named.group && !onLabel.includes(named))) {
    throw modelFailure('named a trigger that is not on the label');
  }
  if ([summary, ...onLabel.map(({ note }) => note)].some((text) => SAFETY_CLAIM.test(text))) {
    throw modelFailure('spoke of safety');
  }
  return {
    verdict,
    summary,
    perIngredient: onLabel.map(({ token, group, note }) => ({ token, ...(group && { group }), note })),
  };
}
