import noop from 'lodash/noop';
import type { Updates } from '../../types/device';
import { watchForeground } from './foreground';

const LOOK_EVERY_MS = 3_600_000;
// Storing the app's files would otherwise compete with its first screen.
const START_AFTER_MS = 2000;

const listeners = new Set<() => void>();
let newer: ServiceWorker | undefined;

function offer(worker: ServiceWorker): void {
  newer = worker;
  for (const listener of listeners) listener();
}

function follow(registration: ServiceWorkerRegistration): void {
  const offerOnceInstalled = (): void => {
    const worker = registration.installing;
    worker?.addEventListener('statechange', () => worker.state === 'installed' && offer(worker));
  };
  if (registration.waiting) offer(registration.waiting);
  offerOnceInstalled();
  registration.addEventListener('updatefound', offerOnceInstalled);
  const look = (): void => void registration.update().catch(noop);
  watchForeground((inFront) => inFront && look());
  setInterval(look, LOOK_EVERY_MS);
}

export const updates: Updates = {
  start() {
    // Browsers allow the worker only on HTTPS and localhost, and the development server has none.
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    setTimeout(() => void navigator.serviceWorker.register('/service-worker.js').catch(noop), START_AFTER_MS);
    void navigator.serviceWorker.ready.then(follow);
  },
  watch(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  isReady: () => !!newer,
  apply() {
    // Another tab may have let it take over already.
    if (newer?.state !== 'installed') return location.reload();
    newer.addEventListener('statechange', () => newer?.state === 'activated' && location.reload());
    newer.postMessage('take over');
  },
};
