import { AxiosError, isAxiosError } from 'axios';

/** The server's refusals that a user can do something about. */
const NAMED_REFUSALS = [
  'signInNeeded',
  'wrongCredentials',
  'notPremium',
  'emailTaken',
  'tooManyAttempts',
  'dailyLimit',
  'noModel',
  'modelFailed',
] as const;

export type BackendFailure =
  | (typeof NAMED_REFUSALS)[number]
  | 'notConfigured'
  | 'unreachable'
  | 'timeout'
  | 'serverError'
  | 'unexpected';

const BY_STATUS: Partial<Record<number, BackendFailure>> = {
  401: 'signInNeeded',
  403: 'notPremium',
  429: 'tooManyAttempts',
};

/** Holds the kind of failure alone: axios's own error carries the token and the request's body. */
export class BackendError extends Error {
  constructor(readonly failure: BackendFailure) {
    super(failure);
  }
}

export function failureOf(error: unknown): BackendFailure {
  if (error instanceof BackendError) return error.failure;
  if (!isAxiosError<{ error?: unknown } | null>(error)) return 'unexpected';
  if (!error.response) return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
  const { status, data } = error.response;
  const named = NAMED_REFUSALS.find((code) => code === data?.error);
  return named ?? BY_STATUS[status] ?? (status >= 500 ? 'serverError' : 'unexpected');
}
