import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { routePath } from 'hono/route';
import { REFUSAL_STATUS } from '../../../src/domain/api/schemas';
import type { Config } from '../config';
import { describeError } from '../describeError';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { routes } from './routes';

const MAX_BODY_BYTES = 32 * 1024;
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const isAllowed = (origin: string, { allowedOrigins, development }: Config): boolean =>
  allowedOrigins.includes(origin) || (development && LOOPBACK_ORIGIN.test(origin));

function refuse(c: Context, { code, message, retryAfterMs }: Refusal): Response {
  if (retryAfterMs !== undefined) c.header('Retry-After', String(Math.ceil(retryAfterMs / 1000)));
  return c.json({ error: code, message }, REFUSAL_STATUS[code]);
}

export function createApp(services: Services): Hono {
  const { config, log } = services;
  const app = new Hono();

  app.use(async (c, next) => {
    const started = performance.now();
    c.header('Cache-Control', 'no-store');
    await next();
    // The route's pattern, never the address as sent: a caller can put anything in that.
    log(`${c.req.method} ${routePath(c, -1)} ${c.res.status} ${Math.round(performance.now() - started)}ms`);
  });
  app.use(cors({ origin: (origin) => (isAllowed(origin, config) ? origin : null), maxAge: 7200 }));
  app.use(
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError: (c) => refuse(c, new Refusal('bodyTooLarge', `The body is over ${MAX_BODY_BYTES} bytes.`)),
    }),
  );
  app.route('/', routes(services));

  app.notFound((c) => refuse(c, new Refusal('notFound', 'There is no such route.')));
  app.onError((error, c) => {
    if (!(error instanceof Refusal)) {
      log(describeError(error));
      return refuse(c, new Refusal('serverError', 'The server failed. Try again later.'));
    }
    if (error.code === 'modelFailed') log(error.message);
    return refuse(c, error);
  });
  return app;
}
