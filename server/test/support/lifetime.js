import { afterAll, onTestFinished } from 'vitest';

let cleanUpsOfFile;

/** Cleans up when the test ends or, for what `keptForFile` is making, when its file does. */
export function whenFinished(cleanUp) {
  if (cleanUpsOfFile) cleanUpsOfFile.unshift(cleanUp);
  else onTestFinished(cleanUp);
}

/** Gives a function that runs `make` at its first call, and gives the same result at every later one. */
export function keptForFile(make) {
  const cleanUps = [];
  let made;
  afterAll(async () => {
    for (const cleanUp of cleanUps) await cleanUp();
  });
  async function makeOnce() {
    cleanUpsOfFile = cleanUps;
    return make().finally(() => (cleanUpsOfFile = undefined));
  }
  return () => (made ??= makeOnce());
}
