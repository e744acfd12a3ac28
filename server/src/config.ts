import { join } from 'node:path';
import { z } from 'zod';
import { REQUEST_TIMEOUT_MS } from '../../src/domain/api/schemas';

const LOOPBACK = '127.0.0.1';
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

export interface Config {
  /** Believes the entitlement that the app reports, and lets any loopback origin in. */
  development: boolean;
  host: string;
  port: number;
  database: { url: string; timeoutMs: number } | { file: string };
  /** How long the requests under way get to finish when the server stops. */
  stopGraceMs: number;
  allowedOrigins: readonly string[];
  /** How many proxies append to `X-Forwarded-For`. */
  trustedProxies: number;
  registrationsPerDay: number;
  model: ModelConfig | null;
}

/** No default is safe: too few puts all users behind one limit, and too many lets a caller name its own address. */
const PROXIES_NOT_SET =
  'TRUSTED_PROXIES is not set. Set it to the number of proxies in front of this server that append to X-Forwarded-For: 1 behind one TLS proxy, 0 without any. See docs/server.md.';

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

type Environment = Record<string, string | undefined>;

function readSettings(environment: Environment): z.output<typeof environmentSchema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const parsed = environmentSchema.safeParse(given);
  if (!parsed.success) throw new Error(`The settings are not valid:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}

export function readDatabaseConfig(environment: Environment): Config['database'] {
  const { DATABASE_URL: url, DATABASE_FILE: file } = readSettings(environment);
  return url ? { url, timeoutMs: DATABASE_TIMEOUT_MS } : { file };
}

export function readConfig(environment: Environment, development: boolean): Config {
  const settings = readSettings(environment);
  const trustedProxies = development ? 0 : settings.TRUSTED_PROXIES;
  if (trustedProxies === undefined) throw new Error(PROXIES_NOT_SET);
  return {
    development,
    // A server that believes the app must never be reachable from another machine.
    host: development ? LOOPBACK : settings.HOST,
    port: development ? DEFAULT_PORT : settings.PORT,
    database: readDatabaseConfig(environment),
    stopGraceMs: MODEL_TIMEOUT_MS + 500,
    allowedOrigins: settings.ALLOWED_ORIGINS,
    trustedProxies,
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
