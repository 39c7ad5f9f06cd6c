import { MINUTE_MS } from '@wellness/core';
import { useSyncExternalStore } from 'react';
import { watchForeground } from '../../utils/device/foreground';

// Every row that shows a time listens, so they share one timer.
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let stopWatching: (() => void) | undefined;

function tick(): void {
  clearTimeout(timer);
  timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  for (const listener of listeners) listener();
}

function onEachMinute(listener: () => void): () => void {
  if (listeners.size === 0) {
    tick();
    // Timers stand still while the app is in the background.
    stopWatching = watchForeground(tick);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    stopWatching?.();
  };
}

const currentMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The start of the current minute. Appointments start on whole minutes, so nothing needs a finer clock. */
export function useNow(): number {
  return useSyncExternalStore(onEachMinute, currentMinute);
}
