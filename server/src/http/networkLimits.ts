import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { registrationsFrom, signInsFrom, spend, spendOnSuccess } from '../accounts/limits';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { HOUR } from '../time';
import { callerNetwork } from './callers';

const LIMIT_REACHED =
  'Warning: a network reached its limit on sign-ins or new accounts. If different users are refused, check TRUSTED_PROXIES, and that each proxy sends X-Forwarded-For.';

export interface NetworkLimits {
  countSignIn: (c: Context) => Promise<void>;
  countRegistration: <Result>(c: Context, register: () => Promise<Result>) => Promise<Result>;
}

/** The limits per network. The operator is told, once an hour, when they may be hitting everyone. */
export function networkLimits({ config, db, now, log }: Services): NetworkLimits {
  let warnedAt = -Infinity;

  const networkOf = (c: Context): string =>
    callerNetwork(
      getConnInfo(c).remote.address ?? '',
      c.req.header('X-Forwarded-For'),
      config.trustedProxies,
    );

  function passOn(error: unknown): never {
    if (error instanceof Refusal && error.code === 'tooManyAttempts' && now() >= warnedAt + HOUR) {
      warnedAt = now();
      log(LIMIT_REACHED);
    }
    throw error;
  }

  return {
    countSignIn: (c) => spend(db, signInsFrom(networkOf(c)), now()).catch(passOn),
    countRegistration: (c, register) =>
      spendOnSuccess(db, registrationsFrom(networkOf(c), config.registrationsPerDay), now(), register).catch(
        passOn,
      ),
  };
}
