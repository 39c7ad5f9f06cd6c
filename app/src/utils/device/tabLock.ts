import type { Exclusively } from '../../types/device';

// A phone runs one copy of the app.
export function tabLock(_name: string): Exclusively {
  return (work) => work();
}
