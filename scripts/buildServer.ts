import { build } from 'esbuild';
import { join } from 'node:path';
import { buildIfStale, DIST, ROOT } from './buildIfStale';
import { NOTICES_INPUTS, writeNotices } from './buildNotices';

const INPUTS = ['server/src', 'scripts/buildServer.ts'];

/** Gives the files that went into the bundle. */
async function bundle(entry: string, outfile: string): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: ROOT,
    metafile: true,
    entryPoints: [join(ROOT, 'server/src', entry)],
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
  return Object.keys(metafile.inputs);
}

const bundleReader = (): Promise<string[]> => bundle('readerProcess.ts', join(DIST, 'reader.js'));

/** For tests, which run the server from its source. A reader's process cannot load that. */
export function buildReader(): Promise<void> {
  return buildIfStale('reader.js', INPUTS, async () => void (await bundleReader()));
}

export function buildServer(): Promise<void> {
  return buildIfStale('server.js', [...INPUTS, ...NOTICES_INPUTS], async (outfile) => {
    const sources = await Promise.all([bundle('main.ts', outfile), bundleReader()]);
    writeNotices(DIST, sources.flat());
  });
}
