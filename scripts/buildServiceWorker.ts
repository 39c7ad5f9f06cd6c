import { build } from 'esbuild';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { ROOT } from './buildIfStale';

const NEEDED_OFFLINE = /\.(html|js|ttf|webmanifest|ico)$|^icon-.*\.png$/;

/** Adds the worker that keeps a web build's files on the device. Gives the sources that it bundles. */
export async function buildServiceWorker(folder: string): Promise<string[]> {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => NEEDED_OFFLINE.test(name))
    .map((name) => ({
      url: `/${name.replaceAll(sep, '/')}`,
      // A file with a hash in its name needs none, and the browser's own copy of it can be used.
      revision: /[0-9a-f]{32}\./.test(name) ? null : hash('sha256', readFileSync(join(folder, name))),
    }));
  const { metafile } = await build({
    absWorkingDir: ROOT,
    metafile: true,
    entryPoints: ['app/serviceWorker.ts'],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
  });
  return Object.keys(metafile.inputs);
}
