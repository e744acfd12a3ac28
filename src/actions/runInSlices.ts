import type { Sliced } from '../domain/patterns/slices';

const SLICE_MS = 12;

export function stopIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw new Error('Cancelled');
}

/** Lets the screen draw and answer touches between slices, and stops once nobody waits for the result. */
export async function runInSlices<Result>(work: Sliced<Result>, signal?: AbortSignal): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    stopIfAborted(signal);
    const pauseAt = performance.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (performance.now() < pauseAt);
  }
}
