/** A phone's app is all there once it is installed. */
export function keepOfflineCopy(): void {}
