import { create, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { BACKEND_URL } from '../../config/backend';
import {
  aiAnalysisSchema,
  entitlementSchema,
  REQUEST_TIMEOUT_MS,
  sessionSchema,
  type AiAnalysis,
  type Credentials,
  type Entitlement,
  type Session,
} from '../../domain/api/schemas';
import { BackendError, failureOf } from './failures';
import { clearToken, readToken } from './tokenStore';

export const http = create({
  baseURL: BACKEND_URL ?? undefined,
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** A wifi login page answers 200 to anything, and must not pass for a deleted account. */
const isDeleted = (status: number): boolean => status === 204;

async function send<Answer>(
  request: AxiosRequestConfig,
  answerSchema: z.ZodType<Answer>,
  givenToken?: string,
): Promise<Answer> {
  if (!BACKEND_URL) throw new BackendError('notConfigured');
  const token = givenToken ?? (await readToken());
  try {
    const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    return answerSchema.parse((await http.request({ ...request, headers })).data);
  } catch (error) {
    const failure = failureOf(error);
    // A late 401 must not end a session that was started since.
    if (failure === 'signInNeeded' && token === (await readToken())) await clearToken();
    throw new BackendError(failure);
  }
}

/** Each call rejects with a `BackendError`. */
export const backend = {
  register: (data: Credentials): Promise<Session> =>
    send({ method: 'POST', url: '/auth/register', data }, sessionSchema),
  login: (data: Credentials): Promise<Session> =>
    send({ method: 'POST', url: '/auth/login', data }, sessionSchema),
  logout: (token: string): Promise<unknown> =>
    send({ method: 'POST', url: '/auth/logout' }, z.unknown(), token),
  deleteAccount: (): Promise<unknown> =>
    send({ method: 'DELETE', url: '/me', validateStatus: isDeleted }, z.unknown()),
  reportEntitlement: (data: Entitlement): Promise<Entitlement> =>
    send({ method: 'PUT', url: '/me/entitlement', data }, entitlementSchema),
  analyse: (ingredientsText: string, language: string): Promise<AiAnalysis> =>
    send(
      {
        method: 'POST',
        url: '/ai/analyse',
        data: { ingredientsText },
        headers: { 'Accept-Language': language },
      },
      aiAnalysisSchema,
    ),
};
