import type { Exclusively } from '../../types/device';

// Locks exist only on HTTPS and localhost. Elsewhere a race costs an extra refresh or a rebuilt cache, never data.
export function tabLock(name: string): Exclusively {
  return async (work) => (isSecureContext ? navigator.locks.request(name, work) : work());
}
