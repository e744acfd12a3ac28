/** Starts the service worker of `scripts/web/installable.ts`. After a failure, the next start tries again. */
export function keepOfflineCopy(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  addEventListener(
    'load',
    () => void navigator.serviceWorker.register('service-worker.js').catch(() => undefined),
  );
}
