import { MINUTE_MS } from '@wellness/core';
import { useSyncExternalStore } from 'react';
import { watchForeground } from '../../utils/device/foreground';

function onEachMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    listener();
  };
  tick();
  // Timers stand still while the app is in the background.
  const stopWatching = watchForeground(tick);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** The start of the current minute. Appointments start on whole minutes, so nothing needs a finer clock. */
export function useNow(): number {
  return useSyncExternalStore(onEachMinute, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}
