import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { ChatMessage } from '../model/prompt';

export interface ModelRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: { model: string; messages: ChatMessage[]; response_format?: unknown; reasoning_effort?: string };
  /** Fires when the connection closes. */
  closed: AbortSignal;
}

/** `content` is sent as it is when it is a string, and as JSON otherwise. */
export type ModelReply =
  { content: unknown; finishReason?: string } | { status: number; location?: string } | 'silence' | 'endless';

export interface StandInModel {
  /** The value for MODEL_URL. */
  url: string;
  requests: ModelRequest[];
  /** The requests that only keep it loaded. */
  wakeUps: ModelRequest[];
  /** Replace it to make every request wait. */
  load: (request: ModelRequest) => Promise<void>;
  /** Replace it to change what the model does. */
  reply: (request: ModelRequest) => ModelReply | Promise<ModelReply>;
  stop: () => Promise<void>;
}

export const STAND_IN_SUMMARY = 'The first ingredient may hold fructans.';

function blameFirstIngredient({ body }: ModelRequest): ModelReply {
  const { ingredientsText } = JSON.parse(body.messages.at(-1)?.content ?? '') as { ingredientsText: string };
  const [token] = ingredientsText.split(',');
  const perIngredient = [{ token, group: 'fructans', note: 'Depends on the amount.' }];
  return { content: { verdict: 'caution', summary: STAND_IN_SUMMARY, perIngredient } };
}

function* endlessSpaces(): Generator<string> {
  for (;;) yield ' '.repeat(65_536);
}

/** Speaks the chat API on loopback, with canned answers. It tests the plumbing, and knows nothing of food. */
export async function startStandInModel(): Promise<StandInModel> {
  const http = createServer(async (incoming, response) => {
    const body = (await json(incoming)) as ModelRequest['body'];
    const connection = new AbortController();
    response.on('close', () => connection.abort());
    const request = { path: incoming.url ?? '', headers: incoming.headers, body, closed: connection.signal };
    (body.response_format ? model.requests : model.wakeUps).push(request);
    await model.load(request);
    const reply = body.response_format ? await model.reply(request) : { content: 'Hi' };
    if (reply === 'silence') return;
    if (reply === 'endless') return pipeline(endlessSpaces, response).catch(() => {});
    if ('status' in reply) {
      response.writeHead(reply.status, { ...(reply.location && { location: reply.location }) });
      response.end(JSON.stringify({ error: body.messages }));
      return;
    }
    const content = typeof reply.content === 'string' ? reply.content : JSON.stringify(reply.content);
    const choice = { finish_reason: reply.finishReason ?? 'stop', message: { role: 'assistant', content } };
    response
      .writeHead(200, { 'Content-Type': 'application/json' })
      .end(JSON.stringify({ choices: [choice] }));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');

  const model: StandInModel = {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}/v1`,
    requests: [],
    wakeUps: [],
    load: async () => {},
    reply: blameFirstIngredient,
    async stop(): Promise<void> {
      http.closeAllConnections();
      await new Promise((resolve) => http.close(resolve));
    },
  };
  return model;
}
