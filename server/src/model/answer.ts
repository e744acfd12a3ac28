import { z } from 'zod';
import { aiAnalysisSchema, MAX_TOKEN_LENGTH, type AiAnalysis } from '../../../src/domain/api/schemas';
import { Refusal } from '../refusal';
import { nameOnLabel } from './onLabel';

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

/** The model's answer as the app may show it, or a refusal. */
export function checkAnswer(answer: unknown, ingredientsText: string): AiAnalysis {
  const parsed = answerSchema.safeParse(answer);
  if (!parsed.success) throw modelFailure('answered outside the schema');
  const { verdict, summary, perIngredient } = parsed.data;

  const onLabel = perIngredient.flatMap(({ token, group, note }) => {
    const name = nameOnLabel(token, ingredientsText);
    // A stray remark can be dropped, but the verdict and summary may rest on an invented trigger.
    if (!name && group) throw modelFailure('named a trigger that is not on the label');
    return name ? [{ token: name.slice(0, MAX_TOKEN_LENGTH), ...(group && { group }), note }] : [];
  });
  if ([summary, ...onLabel.map(({ note }) => note)].some((text) => SAFETY_CLAIM.test(text))) {
    throw modelFailure('spoke of safety');
  }
  return { verdict, summary, perIngredient: onLabel };
}
