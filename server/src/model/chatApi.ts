import type { ModelConfig } from '../config';
import { modelFailure } from './answer';

/** Many times the longest answer that the token limit allows. */
const MAX_REPLY_BYTES = 256 * 1024;
const UNKNOWN_PARAMETER = [400, 422];

function post(model: ModelConfig, request: object, signal: AbortSignal): Promise<Response> {
  return fetch(`${model.url}/chat/completions`, {
    method: 'POST',
    // The label goes to the configured address and to no other.
    redirect: 'error',
    signal,
    headers: {
      'Content-Type': 'application/json',
      ...(model.apiKey && { Authorization: `Bearer ${model.apiKey}` }),
    },
    body: JSON.stringify({ model: model.name, ...request }),
  });
}

async function readReply({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw modelFailure('gave too long an answer');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** One call to the OpenAI-compatible chat API, giving the body of its reply. */
export async function chat(model: ModelConfig, request: object, signal: AbortSignal): Promise<unknown> {
  // Left to think, a model spends all its tokens on that. Not every model server knows the parameter.
  let response = await post(model, { ...request, reasoning_effort: 'none' }, signal);
  if (UNKNOWN_PARAMETER.includes(response.status)) {
    await response.body?.cancel();
    response = await post(model, request, signal);
  }
  if (response.ok) return JSON.parse(await readReply(response));
  await response.body?.cancel();
  throw modelFailure(`answered with status ${response.status}`);
}
