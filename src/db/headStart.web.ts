import { read } from './connection';

async function beginOpening(): Promise<void> {
  // The app's own first read shows any failure.
  read(async () => undefined).catch(() => undefined);
  // The browser answers this after the request for the database's lock.
  await navigator.locks.query();
}

/** The database's worker needs a tenth of a second, which it spends beside the app's start if it begins first. */
export function afterHeadStart(startApp: () => void): void {
  const goOn = (): void => void setTimeout(startApp);
  beginOpening().then(goOn, goOn);
}
