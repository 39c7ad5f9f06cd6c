import { chromiumPath } from './chromium';

export function setup() {
  if (chromiumPath) return;
  const missing = 'Chromium was not found. Install it, or set CHROMIUM_PATH.';
  if (process.env.CI) throw new Error(missing);
  console.warn(`\nThe browser tests were SKIPPED. ${missing}\n`);
}
