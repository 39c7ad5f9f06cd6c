import type { Updates } from '../../types/device';

// A phone's app is updated by its store.
export const updates: Updates = { start() {}, watch: () => () => {}, isReady: () => false, apply() {} };
