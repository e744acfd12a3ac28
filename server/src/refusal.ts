import type { RefusalCode } from '../../src/domain/api/schemas';

/** A request that is turned down. Its message goes to the caller, so it holds nothing of the server's. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}
