/** Work that pauses often, so that its caller can let the screen draw in between. */
export type Sliced<Result> = Generator<void, Result>;

const ITEMS_PER_SLICE = 500;

export function runToEnd<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export function* forEachInSlices<Item>(items: readonly Item[], visit: (item: Item) => void): Sliced<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_SLICE) {
    items.slice(start, start + ITEMS_PER_SLICE).forEach(visit);
    yield;
  }
}
