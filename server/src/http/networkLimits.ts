import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { registrationsFrom, signInsFrom, spend, spendOnSuccess } from '../accounts/limits';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { HOUR } from '../time';
import { callerNetwork, type Network } from './callers';

const HIDDEN_CALLERS =
  'Warning: a caller has no public address, so it may be a proxy whose users share one limit on sign-ins and new accounts. Have the proxy send X-Forwarded-For, and set TRUSTED_PROXIES.';
const LIMIT_REACHED =
  'Warning: a network reached its limit on sign-ins or new accounts. If different users are refused, check TRUSTED_PROXIES.';

export interface NetworkLimits {
  countSignIn: (c: Context) => Promise<void>;
  countRegistration: <Result>(c: Context, register: () => Promise<Result>) => Promise<Result>;
}

/** The limits per network. The operator is told, once an hour, when they may be hitting everyone. */
export function networkLimits({ config, db, now, log }: Services): NetworkLimits {
  const warnedAt = new Map<string, number>();

  function warn(warning: string): void {
    if (config.development || now() < (warnedAt.get(warning) ?? -Infinity) + HOUR) return;
    warnedAt.set(warning, now());
    log(warning);
  }

  function networkOf(c: Context): Network {
    const peer = getConnInfo(c).remote.address ?? '';
    const network = callerNetwork(peer, c.req.header('X-Forwarded-For'), config.proxies);
    if (network.isShared) warn(HIDDEN_CALLERS);
    return network;
  }

  function passOn(error: unknown): never {
    if (error instanceof Refusal && error.code === 'tooManyAttempts') warn(LIMIT_REACHED);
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
