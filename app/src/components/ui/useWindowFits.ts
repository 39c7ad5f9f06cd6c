import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const MIN_WIDTHS = { sidebar: 760, twoPanes: 1000 };

function watchWindow(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Unlike `useWindowDimensions`, it draws nothing again when the keyboard changes the window's height. */
export function useWindowFits(layout: keyof typeof MIN_WIDTHS): boolean {
  return useSyncExternalStore(watchWindow, () => Dimensions.get('window').width >= MIN_WIDTHS[layout]);
}
