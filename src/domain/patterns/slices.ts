/** Work that pauses often, so that its caller can let the screen draw in between. */
export type Sliced<Result> = Generator<void, Result>;

const ITEMS_PER_SLICE = 500;

export function runToEnd<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export function* forEachInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
  perSlice: number = ITEMS_PER_SLICE,
): Sliced<void> {
  for (let start = 0; start < items.length; start += perSlice) {
    items.slice(start, start + perSlice).forEach(visit);
    yield;
  }
}

/** Maps with a pause after every item, for items that each take long. */
export function* mapInSlices<Item, Result>(
  items: readonly Item[],
  map: (item: Item) => Result,
): Sliced<Result[]> {
  const results: Result[] = [];
  yield* forEachInSlices(items, (item) => results.push(map(item)), 1);
  return results;
}
