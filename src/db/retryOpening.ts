/** On a phone, the next job opens the database again. */
export const retryOpening = (readAgain: () => Promise<unknown>): Promise<unknown> => readAgain();
