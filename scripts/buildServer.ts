import { build } from 'esbuild';
import { join } from 'node:path';
import { buildIfStale, DIST, ROOT } from './buildIfStale';
import { NOTICES_INPUTS, writeNotices } from './buildNotices';

const INPUTS = ['server/src', 'scripts/buildServer.ts', ...NOTICES_INPUTS];

export function buildServer(): Promise<void> {
  return buildIfStale('server.js', INPUTS, async (outfile) => {
    const { metafile } = await build({
      absWorkingDir: ROOT,
      metafile: true,
      entryPoints: [join(ROOT, 'server/src/main.ts')],
      outfile,
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      // Native modules cannot be bundled.
      external: ['better-sqlite3', '@node-rs/argon2', 'pg-native'],
      // Bundled CommonJS packages still call require().
      banner: {
        js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
      },
    });
    writeNotices(DIST, Object.keys(metafile.inputs));
  });
}
