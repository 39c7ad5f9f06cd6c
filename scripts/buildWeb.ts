import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildIfStale, ROOT } from './buildIfStale';
import { NOTICES_INPUTS, writeNotices } from './buildNotices';
import { buildServiceWorker } from './buildServiceWorker';

const INPUTS = [
  'src',
  'assets',
  'public',
  'App.tsx',
  'index.ts',
  'serviceWorker.ts',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
].map((path) => `app/${path}`);

/** Removes the source maps, which are made only to learn what is bundled, and gives the files that they list. */
function takeSourceMaps(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.js'))
    .flatMap((name) => {
      const [script, map] = [join(folder, name), join(folder, `${name}.map`)];
      const { sources } = JSON.parse(readFileSync(map, 'utf8')) as { sources: string[] };
      rmSync(map);
      writeFileSync(
        script,
        readFileSync(script, 'utf8').replace(/\n\/\/# (sourceMappingURL|debugId)=.*/g, ''),
      );
      return sources;
    });
}

function precompress(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|html|ttf)$/.test(name)) continue;
    const file = join(folder, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

export function buildWeb(): Promise<void> {
  const scripts = ['scripts/buildWeb.ts', 'scripts/buildServiceWorker.ts'];
  return buildIfStale('web', [...INPUTS, ...NOTICES_INPUTS, ...scripts], async (folder) => {
    console.error('Building the web app. The first build takes about a minute.');
    const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
    const options = ['--platform', 'web', '--output-dir', folder, '--source-maps'];
    execFileSync(process.execPath, [expo, 'export', ...options], {
      cwd: join(ROOT, 'app'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    // Expo also exits with 0 when it is interrupted.
    if (!existsSync(join(folder, 'index.html'))) throw new Error('The web build did not finish.');
    const sources = takeSourceMaps(folder);
    writeNotices(folder, [...sources, ...(await buildServiceWorker(folder))]);
    precompress(folder);
  });
}
