import { z } from 'zod';
import type { AiAnalysis } from '../../../src/domain/api/schemas';
import type { Language } from '../../../src/domain/language';
import type { ModelConfig } from '../config';
import { Refusal } from '../refusal';
import { ANSWER_JSON_SCHEMA, checkAnswer, modelFailure } from './answer';
import { chat } from './chatApi';
import { messagesFor } from './prompt';

const completionSchema = z.object({
  choices: z.array(
    z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string().nullish() }) }),
  ),
});

export interface Question {
  ingredientsText: string;
  language: Language;
  /** Fires when the app has stopped waiting. */
  abandoned: AbortSignal;
}

async function complete(model: ModelConfig, question: Question, signal: AbortSignal): Promise<unknown> {
  const request = {
    messages: messagesFor(question.ingredientsText, question.language),
    temperature: 0,
    max_tokens: 1024,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'analysis', strict: true, schema: ANSWER_JSON_SCHEMA },
    },
  };
  const [choice] = completionSchema.parse(await chat(model, request, signal)).choices;
  if (!choice?.message.content)
    throw modelFailure("gave an empty answer, as one does that can't stop thinking");
  if (choice.finish_reason === 'length') throw modelFailure('ran out of tokens');
  return JSON.parse(choice.message.content);
}

/** Asks the operator's model for an analysis. `onSlow` is called when it had to be given up on. */
export async function askModel(
  model: ModelConfig,
  question: Question,
  onSlow: () => void,
): Promise<AiAnalysis> {
  const deadline = AbortSignal.timeout(model.timeoutMs);
  try {
    const answer = await complete(model, question, AbortSignal.any([deadline, question.abandoned]));
    return checkAnswer(answer, question.ingredientsText);
  } catch (error) {
    // Other errors can quote the label, so only their kind is passed on.
    if (error instanceof Refusal) throw error;
    if (deadline.aborted || question.abandoned.aborted) {
      onSlow();
      throw modelFailure('did not answer in time');
    }
    throw modelFailure(error instanceof TypeError ? 'could not be reached' : 'gave an unreadable answer');
  }
}
