import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { AiAnalysis } from '../domain/api/schemas';
import { http } from '../services/backend/backend';

export type FakeResult = 200 | 401 | 403 | 429 | 500 | 'timeout' | 'offline' | 'wifiLoginPage';

export const FAKE_ANALYSIS: AiAnalysis = {
  verdict: 'caution',
  summary: 'The fibre may be inulin.',
  perIngredient: [{ token: 'zorbex fibre', group: 'fructans', note: 'Often made from chicory.' }],
};

const REFUSALS = { 401: 'signInNeeded', 403: 'notPremium', 429: 'dailyLimit', 500: 'serverError' };

function answerTo(call: string, body: { email?: string }): { status: number; data: unknown } {
  if (call === 'POST /ai/analyse') return { status: 200, data: FAKE_ANALYSIS };
  if (call === 'PUT /me/entitlement') return { status: 200, data: body };
  if (body.email) return { status: 200, data: { token: 'fresh-token', userId: 'user-1', email: body.email } };
  return { status: 204, data: '' };
}

/** Stands in for the network under the app's own axios instance. Every call succeeds until it is switched. */
export function installFakeBackend() {
  const requests: { call: string; body: unknown; config: InternalAxiosRequestConfig }[] = [];
  const results: Record<string, FakeResult | Promise<FakeResult>> = {};

  http.defaults.adapter = async (config) => {
    const call = `${config.method?.toUpperCase()} ${config.url}`;
    const body = JSON.parse(config.data ?? '{}');
    requests.push({ call, body, config });
    const result = await (results[call] ?? 200);
    if (result === 'timeout') throw new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
    if (result === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response = { ...answerTo(call, body), statusText: '', headers: {}, config };
    if (result === 'wifiLoginPage') Object.assign(response, { status: 200, data: '<html>' });
    else if (result !== 200) {
      const error = result === 401 && call === 'POST /auth/login' ? 'wrongCredentials' : REFUSALS[result];
      Object.assign(response, { status: result, data: { error } });
    }
    if (config.validateStatus?.(response.status)) return response;
    throw new AxiosError('refused', undefined, config, null, response);
  };

  return {
    requests,
    /** For example `results['POST /ai/analyse'] = 429`. A promise holds the answer back. */
    results,
    calls: () => requests.map(({ call }) => call),
  };
}
