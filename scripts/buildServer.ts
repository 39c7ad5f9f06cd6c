import { build } from 'esbuild';
import { join } from 'node:path';
import { ROOT, buildIfStale } from './buildIfStale';

export function buildServer(): Promise<void> {
  return buildIfStale('server.js', ['server/src', 'scripts/buildServer.ts'], async (outfile) => {
    await build({
      entryPoints: [join(ROOT, 'server/src/main.ts')],
      outfile,
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      packages: 'external',
      alias: { '@wellness/core': join(ROOT, 'core/src/index.ts') },
    });
  });
}
