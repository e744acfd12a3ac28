export const PASSWORD = 'correct horse battery';
export const LABEL = 'mystery fibre, sugar, salt';
export const CLAIM = { premium: true, trialEndsAt: null, source: 'local' };

export interface Answer {
  status: number;
  headers: Headers;
  body: Record<string, unknown>;
}

/** Calls a server as the app does, keeping the token of its last sign-in. */
export class Caller {
  constructor(
    readonly url: string,
    public token: string = '',
    readonly headers: Record<string, string> = {},
  ) {}

  /** A string is sent as it is, anything else as JSON. */
  async send(method: string, path: string, body?: unknown, signal?: AbortSignal): Promise<Answer> {
    const response = await fetch(this.url + path, {
      method,
      signal,
      headers: { ...(this.token && { Authorization: `Bearer ${this.token}` }), ...this.headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const answer = JSON.parse((await response.text()) || '{}') as Answer['body'];
    if (typeof answer.token === 'string') this.token = answer.token;
    return { status: response.status, headers: response.headers, body: answer };
  }

  register(email: string = 'anna@example.com', password: string = PASSWORD): Promise<Answer> {
    return this.send('POST', '/auth/register', { email, password });
  }

  signIn(email: string = 'anna@example.com', password: string = PASSWORD): Promise<Answer> {
    return this.send('POST', '/auth/login', { email, password });
  }

  claimPremium(claim: object = CLAIM): Promise<Answer> {
    return this.send('PUT', '/me/entitlement', claim);
  }

  analyse(ingredientsText: string = LABEL, signal?: AbortSignal): Promise<Answer> {
    return this.send('POST', '/ai/analyse', { ingredientsText }, signal);
  }

  async registerWithPremium(email?: string): Promise<this> {
    await this.register(email);
    await this.claimPremium();
    return this;
  }
}

/** How many answers had each status. */
export function tally(answers: readonly Answer[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export const atOnce = (times: number, call: (index: number) => Promise<Answer>): Promise<Answer[]> =>
  Promise.all(Array.from({ length: times }, (_, index) => call(index)));
