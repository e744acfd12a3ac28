import { join } from 'node:path';
import { z } from 'zod';
import { REQUEST_TIMEOUT_MS } from '../../src/domain/api/schemas';

const LOOPBACK = '127.0.0.1';
const LOOPBACK_NAMES = [LOOPBACK, 'localhost', '::1'];
const DEFAULT_PORT = 8787;
/** Leaves the refusal time to reach an app that is still waiting. */
const MODEL_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 1500;
const DATABASE_TIMEOUT_MS = REQUEST_TIMEOUT_MS / 2;

export interface ModelConfig {
  url: string;
  name: string;
  apiKey?: string;
  timeoutMs: number;
}

export interface Proxies {
  /** How many append to `X-Forwarded-For`. */
  count: number;
  /** The operator did not say, so there may be more. */
  isAssumed: boolean;
}

export interface Config {
  /** Believes the entitlement that the app reports, and lets any loopback origin in. */
  development: boolean;
  host: string;
  port: number;
  database: { url: string; timeoutMs: number } | { file: string };
  /** How long the requests under way get to finish when the server stops. */
  stopGraceMs: number;
  allowedOrigins: readonly string[];
  proxies: Proxies;
  registrationsPerDay: number;
  model: ModelConfig | null;
}

const httpUrl = z.url({ protocol: /^https?$/ });
const count = z.coerce.number().int().nonnegative();

const environmentSchema = z.object({
  HOST: z.string().default(LOOPBACK),
  PORT: count.max(65_535).default(DEFAULT_PORT),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// address' }).optional(),
  DATABASE_FILE: z.string().default(join(__dirname, '../data/server.sqlite')),
  ALLOWED_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .pipe(z.array(httpUrl.transform((origin) => new URL(origin).origin)))
    .default([]),
  TRUSTED_PROXIES: count.optional(),
  REGISTRATIONS_PER_DAY: count.positive().optional(),
  MODEL_URL: httpUrl.transform((url) => url.replace(/\/+$/, '')).optional(),
  MODEL_NAME: z.string().default('default'),
  MODEL_API_KEY: z.string().optional(),
});

export function readConfig(environment: Record<string, string | undefined>, development: boolean): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = environmentSchema.safeParse(given);
  if (!parsed.success) throw new Error(`The settings are not valid:\n${z.prettifyError(parsed.error)}`);
  const settings = parsed.data;
  // A server that believes the app must never be reachable from another machine.
  const host = development ? LOOPBACK : settings.HOST;
  return {
    development,
    host,
    port: development ? DEFAULT_PORT : settings.PORT,
    database: settings.DATABASE_URL
      ? { url: settings.DATABASE_URL, timeoutMs: DATABASE_TIMEOUT_MS }
      : { file: settings.DATABASE_FILE },
    stopGraceMs: MODEL_TIMEOUT_MS + 500,
    allowedOrigins: settings.ALLOWED_ORIGINS,
    proxies: {
      // On loopback a phone can only arrive through a proxy. Anywhere else, the header may be the caller's own.
      count: settings.TRUSTED_PROXIES ?? (LOOPBACK_NAMES.includes(host) ? 1 : 0),
      isAssumed: settings.TRUSTED_PROXIES === undefined,
    },
    registrationsPerDay: settings.REGISTRATIONS_PER_DAY ?? (development ? 1000 : 5),
    model: settings.MODEL_URL
      ? {
          url: settings.MODEL_URL,
          name: settings.MODEL_NAME,
          apiKey: settings.MODEL_API_KEY,
          timeoutMs: MODEL_TIMEOUT_MS,
        }
      : null,
  };
}
