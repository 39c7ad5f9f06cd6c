import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const DIST = join(ROOT, 'dist');

function filesIn(path: string): string[] {
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesIn(join(path, name)))
    : [path];
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesIn(join(ROOT, input))))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Runs `build` unless `output`, a path in dist, was made from these same inputs. */
export async function buildIfStale(
  output: string,
  inputs: string[],
  build: (path: string) => Promise<void>,
): Promise<void> {
  const path = join(DIST, output);
  const stampFile = join(DIST, `.${output}.inputs`);
  const stamp = fingerprint(['package.json', 'package-lock.json', 'core/src', ...inputs]);
  if (existsSync(path) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  rmSync(stampFile, { force: true });
  await build(path);
  writeFileSync(stampFile, stamp);
}
