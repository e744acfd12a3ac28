/** A phone runs bytecode that is compiled already, and gains nothing from a warm-up. */
export const HistoryWarmUp = (): null => null;
